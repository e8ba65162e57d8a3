import { createNameMatcher } from './nameMatcher.js';

/**
 * Returns a predicate for the open items that are on the receipt of `purchase`. An item that was
 * added or reopened after the purchase is needed again, so it does not match.
 */
export function createReceiptMatcher({ at, lines }) {
  const findByName = createNameMatcher(lines, (line) => line.productName ?? line.desc);

  return function isOnReceipt(item) {
    if (item.done || Date.parse(item.updatedAt) > Date.parse(at)) return false;
    if (item.ean && lines.some((line) => line.ean === item.ean)) return true;
    if (item.productId) return lines.some((line) => line.productId === item.productId);
    return findByName(item.text).length > 0;
  };
}
