import { compareTimestamps, isWinningChange } from './changes.js';
import { isSameListItem, mergeItemDetails } from './items.js';
import { MAX_CLOCK_SKEW_MS, MAX_LIST_ITEM_COUNT } from './limits.js';

/** Two members who each add one milk need one milk, so quantities are not summed. */
function mergeDuplicate(item, duplicate) {
  const latest = compareTimestamps(duplicate, item) > 0 ? duplicate : item;
  return {
    ...mergeItemDetails(item, duplicate),
    qty: item.done && !latest.done ? duplicate.qty : Math.max(item.qty, duplicate.qty),
    done: latest.done,
    updatedAt: latest.updatedAt,
    updatedBy: latest.updatedBy,
  };
}

function hasSameIdentity(item, previousItem) {
  return ['deleted', 'text', 'productId', 'ean'].every((name) => item[name] === previousItem[name]);
}

/** Stores `item` or merges it into its duplicate. Returns an error code if the list is full. */
function storeItem(itemsById, item) {
  const previousItem = itemsById.get(item.id);
  if (item.deleted || (previousItem && hasSameIdentity(item, previousItem))) {
    itemsById.set(item.id, item);
    return undefined;
  }

  const otherItems = [...itemsById.values()].filter(
    ({ id, deleted }) => !deleted && id !== item.id,
  );
  const original = otherItems.find((otherItem) => isSameListItem(otherItem, item));
  if (original) {
    itemsById.set(original.id, mergeDuplicate(original, item));
    itemsById.set(item.id, { ...item, deleted: true, mergedIntoId: original.id });
    return undefined;
  }
  if (otherItems.length >= MAX_LIST_ITEM_COUNT) return 'LIST_FULL';
  itemsById.set(item.id, item);
  return undefined;
}

/** Applies `change` to `itemsById`, and returns an error code if it is rejected. */
function applyChange(itemsById, { isNew, ...change }) {
  const item = itemsById.get(change.id);
  if (!item) {
    if (!isNew) return 'ITEM_PURGED';
    const origin = { addedBy: change.updatedBy, createdAt: change.updatedAt };
    return storeItem(itemsById, { ...change, ...origin });
  }

  if (item.mergedIntoId) {
    // The sender has not seen the merge, so its deletion must not remove another member's addition.
    if (change.deleted || compareTimestamps(change, item) <= 0) return undefined;
    return applyChange(itemsById, { ...change, id: item.mergedIntoId });
  }
  return isWinningChange(change, item) ? storeItem(itemsById, { ...item, ...change }) : undefined;
}

/**
 * Merges `changes` into `storedItems`, which must include the deleted items that they refer to.
 * Returns `{ items, changedItems, rejectedChanges }`. Merging the same changes again changes nothing.
 */
export function mergeListChanges(storedItems, changes, { editorId, now }) {
  const itemsById = new Map(storedItems.map((item) => [item.id, item]));
  const rejectedChanges = [];

  // Deletions go first, since they make room in a full list.
  for (const change of [...changes].sort((first, second) => second.deleted - first.deleted)) {
    const isSkewed = Date.parse(change.updatedAt) - now > MAX_CLOCK_SKEW_MS;
    const errorCode = isSkewed
      ? 'CLOCK_SKEW'
      : applyChange(itemsById, { ...change, updatedBy: editorId });
    if (errorCode) rejectedChanges.push({ id: change.id, errorCode });
  }

  const unchangedItems = new Set(storedItems);
  const allItems = [...itemsById.values()];
  return {
    items: allItems.filter((item) => !item.deleted),
    changedItems: allItems.filter((item) => !unchangedItems.has(item)),
    rejectedChanges,
  };
}
