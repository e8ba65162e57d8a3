import {
  addImpliedTags,
  createProductFinder,
  fitsDiet,
  getDiscountPercent,
} from '@bilberry/domain';
import { orderBy, uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';

/**
 * Returns a function from a subscriber to `{ promotions, hasListMatch }`. `promotions` are those of
 * `currentPromotions` that the subscriber has not been sent: first the ones on their lists, then
 * the ones that fit their tastes, best discount first.
 */
export function createOfferMatcher(currentPromotions) {
  const createFinder = (isMatch) =>
    memoize((key) => currentPromotions.filter((promotion) => isMatch(promotion, key)));
  const findById = createFinder(({ id, productId }, key) => id === key || productId === key);
  const findByTag = createFinder(({ tags }, tag) => addImpliedTags(tags).includes(tag));
  const findByText = memoize(
    createProductFinder(currentPromotions, ({ productName, label }) => productName ?? label),
  );
  const getDiscount = memoize(getDiscountPercent);

  function matchItem({ productId, promotionId, text }) {
    const ids = [promotionId, productId].filter(Boolean);
    return ids.length > 0 ? ids.flatMap(findById) : findByText(text);
  }

  return function matchOffers({ openItems, tastePrefs, sentPromotionIds }) {
    const sentIds = new Set(sentPromotionIds);
    const isUnsent = (promotion) => !sentIds.has(promotion.id);
    const listMatches = openItems.flatMap(matchItem).filter(isUnsent);
    const tasteMatches = tastePrefs
      .flatMap(findByTag)
      .filter((promotion) => isUnsent(promotion) && fitsDiet(promotion.tags, tastePrefs));
    return {
      promotions: uniq([...listMatches, ...orderBy(tasteMatches, [getDiscount], ['desc'])]),
      hasListMatch: listMatches.length > 0,
    };
  };
}
