const TIE_BREAK_FIELDS = ['deleted', 'done', 'qty', 'note', 'text', 'productId', 'promotionId'];

/** Returns the `updatedAt` of a change made at `serverTimeMs`, and after `previousTimestamp`. */
export function getChangeTimestamp(serverTimeMs, previousTimestamp) {
  const minimumTimeMs = previousTimestamp ? Date.parse(previousTimestamp) + 1 : 0;
  return new Date(Math.max(serverTimeMs, minimumTimeMs)).toISOString();
}

/** Returns the milliseconds by which the `updatedAt` of `change` is after that of `item`. */
export function compareTimestamps(change, item) {
  return Date.parse(change.updatedAt) - Date.parse(item.updatedAt);
}

/** The later `updatedAt` wins. Content breaks a tie, so the order of arrival never matters. */
export function isWinningChange(change, item) {
  const differenceMs = compareTimestamps(change, item);
  if (differenceMs !== 0) return differenceMs > 0;
  const field = TIE_BREAK_FIELDS.find((name) => change[name] !== item[name]);
  return field !== undefined && (change[field] ?? '') > (item[field] ?? '');
}
