import { groupBy } from 'es-toolkit/array/groupBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { normalizeText } from '../text.js';

const OTHER_CATEGORY = 'Other';

/**
 * Groups `items` as `{ category, items }` in the store's `categoryOrder`. Categories outside it
 * follow alphabetically, and items without a category come last.
 */
export function groupItemsByAisle(items, categoryOrder = []) {
  const orderedKeys = categoryOrder.map(normalizeText);

  function getAisleIndex({ category }) {
    const index = orderedKeys.indexOf(normalizeText(category));
    if (index >= 0) return index;
    return orderedKeys.length + (category === OTHER_CATEGORY ? 1 : 0);
  }

  const itemsByCategory = groupBy(items, (item) => item.category || OTHER_CATEGORY);
  const groups = Object.entries(itemsByCategory).map(([category, groupItems]) => ({
    category,
    items: groupItems,
  }));
  return sortBy(groups, [getAisleIndex, ({ category }) => normalizeText(category)]);
}
