import { MAX_LIST_NAME_LENGTH } from '@bilberry/domain';
import { useState } from 'react';
import { useDispatch } from 'react-redux';
import {
  Button,
  ButtonRow,
  EmptyState,
  QueryList,
  Screen,
  TextPromptModal,
} from '../../../components';
import { formatCount } from '../../../utils/formatting';
import { NAME_RULES } from '../nameRules';
import { createList } from '../store/edits';
import { useLists } from '../useLists';
import { ListCard } from './ListCard';

export function Lists({ navigation }) {
  const dispatch = useDispatch();
  const { lists, query } = useLists();
  const [isCreating, setIsCreating] = useState(false);
  const openList = (listId) => navigation.navigate('ListDetail', { listId });

  function createAndOpenList(name) {
    setIsCreating(false);
    openList(dispatch(createList(name)));
  }

  return (
    <Screen
      title="Lists"
      subtitle={lists?.length ? formatCount(lists.length, 'shopping list') : 'Plan your next shop'}
      requests={[query]}
      isScrollable={false}
      footer={
        <ButtonRow>
          <Button
            label="Join a list"
            variant="outlined"
            onPress={() => navigation.navigate('JoinList')}
          />
          {lists?.length !== 0 && (
            <Button label="New list" icon="add" onPress={() => setIsCreating(true)} />
          )}
        </ButtonRow>
      }
    >
      <QueryList
        query={query}
        items={lists}
        renderItem={({ item }) => <ListCard list={item} onPress={() => openList(item.id)} />}
        emptyState={
          <EmptyState
            icon="list-outline"
            title="No lists yet"
            hint="Make one, share it, and tick it off even without a signal."
            action={{ label: 'Create your first list', onPress: () => setIsCreating(true) }}
          />
        }
      />
      {isCreating && (
        <TextPromptModal
          title="New list"
          label="List name"
          placeholder="Weekly shop"
          rules={NAME_RULES}
          maxLength={MAX_LIST_NAME_LENGTH}
          submitLabel="Create list"
          onSubmit={createAndOpenList}
          onClose={() => setIsCreating(false)}
        />
      )}
    </Screen>
  );
}
