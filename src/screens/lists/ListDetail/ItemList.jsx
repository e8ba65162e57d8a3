import { FlatList, View } from 'react-native';
import { EmptyState, PullToRefresh, Text, Touchable } from '../../../components';
import { ItemRow } from './ItemRow';
import { ListNotices } from './ListNotices';
import { useStyles } from './styles';

function SectionHeading({ title, onClear }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="overline" style={styles.headingTitle}>
        {title}
      </Text>
      {onClear && (
        <Touchable aria-label="Clear done items" onPress={onClear} style={styles.headingAction}>
          <Text variant="label" color="primary">
            Clear
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Draws the current items of `list` at their positions in `layout`, which may be locked. */
export function ItemList({ list, layout, layoutLock, actions, onEdit, onRefresh }) {
  const styles = useStyles();
  const itemsById = new Map(list.items.map((item) => [item.id, item]));
  const clearDoneItems = () => actions.deleteItems(list.items.filter((item) => item.done));

  function renderRow({ item: { key, title, isClearable, ...row } }) {
    if (title) return <SectionHeading title={title} onClear={isClearable && clearDoneItems} />;
    const item = itemsById.get(key) ?? row.item;
    return <ItemRow {...row} item={item} actions={actions} onEdit={onEdit} />;
  }

  return (
    <FlatList
      data={layout.rows}
      renderItem={renderRow}
      initialNumToRender={16}
      windowSize={7}
      contentContainerStyle={styles.listContent}
      keyboardShouldPersistTaps="handled"
      refreshControl={<PullToRefresh onRefresh={onRefresh} />}
      onTouchStart={layoutLock.acquire}
      onTouchEnd={layoutLock.scheduleRelease}
      onTouchCancel={layoutLock.scheduleRelease}
      onScrollBeginDrag={layoutLock.acquire}
      onScrollEndDrag={layoutLock.scheduleRelease}
      ListHeaderComponent={<ListNotices layout={layout} actions={actions} />}
      ListEmptyComponent={
        <EmptyState
          icon="basket-outline"
          title="Add your first item"
          hint="Type it below, pick it from our catalogue, or scan its barcode."
        />
      }
    />
  );
}
