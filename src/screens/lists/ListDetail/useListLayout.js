import { groupItemsByAisle } from '@bilberry/domain';
import { useSelector } from 'react-redux';
import { describeItemEditor, describeItemProblem } from '../formatting';
import { selectIsSyncBlocked, selectUserId } from '../store/selectors';
import { useItemOffers } from './useItemOffers';
import { useReceiptMatch } from './useReceiptMatch';

function buildSections(items, categoryOrder) {
  const acceptedItems = items.filter((item) => !item.isOverLimit);
  const doneItems = acceptedItems.filter((item) => item.done);
  const aisles = groupItemsByAisle(
    acceptedItems.filter((item) => !item.done),
    categoryOrder,
  );
  return [
    { key: 'rejected', title: 'Not added', items: items.filter((item) => item.isOverLimit) },
    ...aisles.map((aisle) => ({
      key: `aisle:${aisle.category}`,
      title: aisle.category,
      items: aisle.items,
    })),
    { key: 'done', title: `Done · ${doneItems.length}`, items: doneItems, isClearable: true },
  ].filter((section) => section.items.length > 0);
}

/**
 * Returns everything that decides the order and height of the rows. `rows` holds the headings
 * and the items in one array, so that an item keeps its component when it changes section.
 */
export function useListLayout(list) {
  const { store, findItemOffers } = useItemOffers();
  const userId = useSelector(selectUserId);
  const isSyncBlocked = useSelector((state) => selectIsSyncBlocked(state, list.id));

  function buildItemRow(item, index, sectionItems) {
    const { promotion, candidates = [] } = item.done ? {} : findItemOffers(item);
    const isUnsynced = Boolean(item.isPending) && isSyncBlocked;
    const status = isUnsynced ? 'Waiting to sync' : describeItemEditor(item, list.members, userId);
    return {
      key: item.id,
      item,
      promotion,
      candidateCount: candidates.length,
      status: describeItemProblem(item) ?? status,
      isUnsynced,
      isFirst: index === 0,
      isLast: index === sectionItems.length - 1,
    };
  }

  const rows = buildSections(list.items, store?.categoryOrder).flatMap(({ items, ...heading }) => [
    heading,
    ...items.map(buildItemRow),
  ]);
  const offers = rows
    .filter((row) => row.promotion)
    .map(({ item, promotion }) => ({ qty: item.qty, promotion }));
  return { rows, offers, store, receiptMatch: useReceiptMatch(list) };
}
