import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { IconButton, Screen } from '../../../components';
import { useBackButton } from '../../../utils/hooks/useBackButton';
import { useIsScreenActive } from '../../../utils/hooks/useIsScreenActive';
import { formatListSummary } from '../formatting';
import { ListGate } from '../ListGate';
import { ShareModal } from '../ShareModal';
import { AddBar } from './AddBar';
import { ItemEditor } from './ItemEditor';
import { ItemList } from './ItemList';
import { RepurchaseChips } from './RepurchaseChips';
import { SearchResults } from './SearchResults';
import { useStyles } from './styles';
import { useItemActions } from './useItemActions';
import { useLayoutLock } from './useLayoutLock';
import { useListLayout } from './useListLayout';

// Below this width, Share is only in the options, which leaves room for the title.
const MIN_SHARE_BUTTON_WINDOW_WIDTH = 390;

function ListContent({ list, sync }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { width } = useWindowDimensions();
  const [text, setText] = useState('');
  const [editedItem, setEditedItem] = useState(null);
  const [isSharing, setIsSharing] = useState(false);
  const { layout, layoutLock } = useLayoutLock({ ...useListLayout(list), error: sync.error });
  const actions = useItemActions(list.id, layoutLock);

  const isSearching = text.trim() !== '';
  useBackButton(() => setText(''), useIsScreenActive() && isSearching);

  function addItem(addition) {
    actions.addItem(addition);
    setText('');
  }

  return (
    <Screen
      title={list.name}
      subtitle={formatListSummary(list)}
      requests={[{ ...sync, error: layout.error }]}
      isScrollable={false}
      actions={
        <>
          {width >= MIN_SHARE_BUTTON_WINDOW_WIDTH && (
            <IconButton
              variant="onBrand"
              icon="share-outline"
              label="Share list"
              onPress={() => setIsSharing(true)}
            />
          )}
          <IconButton
            variant="onBrand"
            icon="ellipsis-horizontal"
            label="Members and options"
            onPress={() => navigation.navigate('ListOptions', { listId: list.id })}
          />
        </>
      }
      footer={
        <>
          <RepurchaseChips items={list.items} isHidden={isSearching} onAdd={actions.addItem} />
          <AddBar
            text={text}
            onChangeText={setText}
            onAdd={addItem}
            onScan={() => navigation.navigate('Scanner', { listId: list.id })}
          />
        </>
      }
    >
      <View style={styles.fill}>
        <View aria-hidden={isSearching} style={styles.fill}>
          <ItemList
            list={list}
            layout={layout}
            layoutLock={layoutLock}
            actions={actions}
            onEdit={setEditedItem}
            onRefresh={sync.refetch}
          />
        </View>
        {isSearching && <SearchResults text={text.trim()} items={list.items} onAdd={addItem} />}
      </View>
      {editedItem && (
        <ItemEditor item={editedItem} actions={actions} onClose={() => setEditedItem(null)} />
      )}
      {isSharing && <ShareModal list={list} onClose={() => setIsSharing(false)} />}
    </Screen>
  );
}

export function ListDetail({ route }) {
  return <ListGate listId={route.params.listId} Content={ListContent} />;
}
