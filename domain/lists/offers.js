import { toDecimalString, toMinorUnits } from '../money.js';
import { getSavingMinorUnits } from '../offers/index.js';
import { createNameMatcher } from './nameMatcher.js';

/**
 * Returns a function from a list item to its offers among the current `promotions`:
 * `promotion` applies to the item, and `candidates` are what a free-text item may choose from.
 */
export function createItemOfferFinder(promotions) {
  const cheapestFirst = [...promotions].sort(
    (first, second) => toMinorUnits(first.price) - toMinorUnits(second.price),
  );
  const findByName = createNameMatcher(
    cheapestFirst,
    ({ productName, label }) => productName ?? label,
  );

  return function findItemOffers({ productId, promotionId, text }) {
    const chosenPromotion = promotionId && cheapestFirst.find(({ id }) => id === promotionId);
    if (!productId)
      return { promotion: chosenPromotion || undefined, candidates: findByName(text) };
    const promotion =
      chosenPromotion || cheapestFirst.find((candidate) => candidate.productId === productId);
    return { promotion, candidates: [] };
  };
}

/** Returns the saving on `offers`, each `{ qty, promotion }`, as a decimal string. */
export function computeListSaving(offers) {
  const savings = offers.map(({ qty, promotion }) => qty * getSavingMinorUnits(promotion));
  return toDecimalString(savings.reduce((sum, saving) => sum + saving, 0));
}
