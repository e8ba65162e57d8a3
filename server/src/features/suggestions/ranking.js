export const SUGGESTION_COUNT = 10;
export const RANKED_PURCHASE_COUNT = 50;
const HALF_LIFE_MS = 60 * 86_400_000;

/**
 * Returns the EANs of `purchases` (`{ at, eans }`, newest first), from the most likely to be bought
 * again. Each purchase of a product counts once, and counts half as much after 60 days.
 */
export function rankRepurchaseEans(purchases) {
  const scoresByEan = new Map();
  for (const { at, eans } of purchases) {
    const weight = 0.5 ** ((purchases[0].at - at) / HALF_LIFE_MS);
    for (const ean of new Set(eans)) scoresByEan.set(ean, (scoresByEan.get(ean) ?? 0) + weight);
  }
  return [...scoresByEan].sort(([, first], [, second]) => second - first).map(([ean]) => ean);
}
