import { groupItemsByAisle } from '@bilberry/domain';
import { useItemOffers } from './useItemOffers';
import { useReceiptMatch } from './useReceiptMatch';

function buildItemRows(items, findItemOffers) {
  return items.map((item, index) => {
    const { promotion, candidates = [] } = item.done ? {} : findItemOffers(item);
    return {
      key: item.id,
      item,
      promotion,
      candidateCount: candidates.length,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    };
  });
}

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
 * Returns everything that decides where a row of `list` is drawn. `rows` holds the section headings
 * and the items in one array, so that an item keeps its component when it changes section.
 */
export function useListLayout(list) {
  const { store, findItemOffers } = useItemOffers();
  const rows = buildSections(list.items, store?.categoryOrder).flatMap(({ items, ...heading }) => [
    heading,
    ...buildItemRows(items, findItemOffers),
  ]);
  const offers = rows
    .filter((row) => row.promotion)
    .map(({ item, promotion }) => ({ qty: item.qty, promotion }));
  return { rows, offers, store, receiptMatch: useReceiptMatch(list) };
}
