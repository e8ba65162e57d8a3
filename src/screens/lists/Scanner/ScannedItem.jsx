import { isSameListItem, MAX_ITEM_QTY } from '@bilberry/domain';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Stepper, Text } from '../../../components';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement';
import { describeItemProblem } from '../formatting';
import { ItemImage } from '../ItemImage';
import { updateItems } from '../store/edits';
import { selectList } from '../store/selectors';
import { useStyles } from './styles';

/** Confirms the last scan. The item is found by content, since a sync may merge it into another. */
export function ScannedItem({ listId, addedItem }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const item = useSelector((state) =>
    selectList(state, listId)?.items.find((candidate) => isSameListItem(candidate, addedItem)),
  );
  useAnnouncement(`${addedItem.text} added`);
  if (!item) return null;

  return (
    <View style={styles.scannedItem}>
      <ItemImage url={item.imageUrl} />
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {item.text}
        </Text>
        <Text variant="caption" color={item.isOverLimit ? 'error' : 'success'}>
          {describeItemProblem(item) ?? 'Added to your list'}
        </Text>
      </View>
      <Stepper
        label="quantity"
        value={item.qty}
        minimum={1}
        maximum={MAX_ITEM_QTY}
        onChange={(qty) => dispatch(updateItems(listId, [item], { qty }))}
      />
    </View>
  );
}
