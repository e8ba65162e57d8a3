import { toMinorUnits } from '../money.js';
import { containsWordPrefixes, containsWords } from '../text.js';

/** Returns `wasPrice` minus `price` in minor units, or 0 without a `wasPrice`. */
export function getSavingMinorUnits({ price, wasPrice }) {
  return wasPrice ? toMinorUnits(wasPrice) - toMinorUnits(price) : 0;
}

/** Returns the saving as a percentage of `wasPrice`, rounded down so that it is never overstated. */
export function getDiscountPercent(promotion) {
  const saving = getSavingMinorUnits(promotion);
  return saving > 0 ? Math.floor((saving * 100) / toMinorUnits(promotion.wasPrice)) : 0;
}

/** Returns the `promotions` whose label, product, category or tags match `searchText`. */
export function searchPromotions(promotions, searchText) {
  if (searchText.trim() === '') return promotions;
  return promotions.filter(({ label, productName, brand, category, tags }) => {
    const text = [label, productName, brand, category, ...tags].join(' ');
    return containsWordPrefixes(text, searchText) || containsWords(text, searchText);
  });
}

/** Returns the `count` `promotions` with the largest discount percentage. */
export function listBestPromotions(promotions, count) {
  return promotions
    .map((promotion) => ({ promotion, percent: getDiscountPercent(promotion) }))
    .sort((first, second) => second.percent - first.percent)
    .slice(0, count)
    .map(({ promotion }) => promotion);
}
