import { MAX_LIST_NAME_LENGTH } from '@bilberry/domain';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';
import { Button, FormField, Screen, SectionTitle, Skeleton, useToast } from '../../../components';
import { useServices } from '../../../services/useServices';
import { formatCount } from '../../../utils/formatting';
import { NAME_RULES } from '../nameRules';
import { selectLastEditedListId } from '../store/cacheSlice';
import { addItems, createList } from '../store/edits';
import { useLists } from '../useLists';
import { ItemChoices } from './ItemChoices';
import { ListChoices, NEW_LIST_ID } from './ListChoices';

/** `route.params.items` are additions for `addItems`, each with an optional `isSelected`. */
export function AddToList({ navigation, route }) {
  const dispatch = useDispatch();
  const showToast = useToast();
  const { haptics } = useServices();
  const { lists, query } = useLists();
  const [chosenListId, setChosenListId] = useState(useSelector(selectLastEditedListId));
  const [items, setItems] = useState(() =>
    route.params.items.map((item) => ({ ...item, isSelected: item.isSelected !== false })),
  );
  const { control, handleSubmit } = useForm({ defaultValues: { name: 'Shopping list' } });

  const isLoading = !lists && !query.error;
  const existingList = lists?.find(({ id }) => id === chosenListId) ?? lists?.[0];
  const list = chosenListId === NEW_LIST_ID ? undefined : existingList;
  const additions = items.flatMap(({ isSelected, ...addition }) => (isSelected ? addition : []));

  function addSelectedItems({ name }) {
    // A second tap can arrive while the screen closes.
    if (!navigation.isFocused()) return;
    const listId = list?.id ?? dispatch(createList(name));
    dispatch(addItems(listId, additions));
    haptics.signalSuccess();
    navigation.goBack();
    showToast({
      message: `${formatCount(additions.length, 'item')} added to ${list?.name ?? name}`,
      action: { label: 'View', onPress: () => navigation.navigate('ListDetail', { listId }) },
    });
  }

  return (
    <Screen
      title="Add to a list"
      requests={[query]}
      footer={
        <Button
          label={`Add ${formatCount(additions.length, 'item')}`}
          disabled={isLoading || additions.length === 0}
          onPress={handleSubmit(addSelectedItems)}
        />
      }
    >
      <SectionTitle title="List" />
      {isLoading && <Skeleton cardCount={1} />}
      {existingList && (
        <ListChoices lists={lists} listId={list?.id ?? NEW_LIST_ID} onChange={setChosenListId} />
      )}
      {!list && !isLoading && (
        <FormField
          control={control}
          name="name"
          rules={NAME_RULES}
          returnKeyType="done"
          label="Name of your new list"
          maxLength={MAX_LIST_NAME_LENGTH}
          selectTextOnFocus
        />
      )}
      <ItemChoices items={items} onChange={setItems} />
    </Screen>
  );
}
