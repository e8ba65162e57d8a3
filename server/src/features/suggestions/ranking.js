import { uniqBy } from 'es-toolkit/array';

export const SUGGESTION_COUNT = 10;
export const RANKED_PURCHASE_COUNT = 50;
const HALF_LIFE_MS = 60 * 86_400_000;

/**
 * Returns the EANs of `lines` (`{ purchaseId, at, ean }`, newest first), from the most likely to be
 * bought again. Each purchase of a product counts once, and counts half as much after 60 days.
 */
export function rankRepurchaseEans(lines) {
  const scoresByEan = new Map();
  for (const { ean, at } of uniqBy(lines, (line) => `${line.purchaseId} ${line.ean}`)) {
    const weight = 0.5 ** ((lines[0].at - at) / HALF_LIFE_MS);
    if (ean) scoresByEan.set(ean, (scoresByEan.get(ean) ?? 0) + weight);
  }
  return [...scoresByEan].sort(([, first], [, second]) => second - first).map(([ean]) => ean);
}
