import { getDiscountPercent, splitSingularWords } from '@bilberry/domain';
import { orderBy, uniq } from 'es-toolkit/array';

/** Returns a function from a key to the `values` for which `getKeys(value)` includes that key. */
function createIndex(values, getKeys) {
  const valuesByKey = new Map();
  for (const value of values) {
    for (const key of getKeys(value)) {
      if (!valuesByKey.has(key)) valuesByKey.set(key, []);
      valuesByKey.get(key).push(value);
    }
  }
  return (key) => valuesByKey.get(key) ?? [];
}

/** A free-text "milk" in the dairy category must not match milk chocolate. */
function isCategoryCompatible(item, promotion) {
  return !item.category || !promotion.category || item.category === promotion.category;
}

/**
 * Returns a function from a subscriber to those of `promotions` that they have not been sent:
 * `listMatches` are on one of their lists, and `tasteMatches` fit their tastes, best discount first.
 */
export function createOfferMatcher(promotions) {
  const findById = createIndex(promotions, ({ id, productId }) => [id, productId].filter(Boolean));
  const findByTag = createIndex(promotions, ({ tags }) => tags);
  const findByWord = createIndex(promotions, ({ label, productName }) =>
    uniq(splitSingularWords(`${label} ${productName ?? ''}`)),
  );

  function matchItem(item) {
    if (item.productId || item.promotionId) {
      return [...findById(item.promotionId), ...findById(item.productId)];
    }
    const [firstMatches = [], ...otherMatches] = splitSingularWords(item.text).map(findByWord);
    return firstMatches
      .filter((promotion) => otherMatches.every((matches) => matches.includes(promotion)))
      .filter((promotion) => isCategoryCompatible(item, promotion));
  }

  return function matchOffers({ openItems, tastePrefs, sentPromotionIds }) {
    const sentIds = new Set(sentPromotionIds);
    const isUnsent = (promotion) => !sentIds.has(promotion.id);
    const listMatches = uniq(openItems.flatMap(matchItem)).filter(isUnsent);
    const tasteMatches = uniq(tastePrefs.flatMap(findByTag))
      .filter(isUnsent)
      .filter((promotion) => !listMatches.includes(promotion));
    return { listMatches, tasteMatches: orderBy(tasteMatches, [getDiscountPercent], ['desc']) };
  };
}
