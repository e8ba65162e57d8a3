import { normalizeEan, toMinorUnits } from '@bilberry/domain';

// Each function returns the `{ parameter, reason }` of the first violated rule, or undefined.

/** Checks the rules that promotions and flyers share. */
export function findOfferViolation({ validFrom, validTo, storeCodes }, storeIdsByCode) {
  if (validTo < validFrom) {
    const reason = `must not be before validFrom ${validFrom}, received ${validTo}`;
    return { parameter: 'validTo', reason };
  }
  const unknownCode = storeCodes?.find((storeCode) => !storeIdsByCode.has(storeCode));
  if (unknownCode) {
    const reason = `must contain only codes of published stores, received ${unknownCode}`;
    return { parameter: 'storeCodes', reason };
  }
  return undefined;
}

export function findPromotionViolation(promotion, { storeIdsByCode, productIdsByEan }) {
  const { price, wasPrice, ean } = promotion;
  if (wasPrice && toMinorUnits(wasPrice) <= toMinorUnits(price)) {
    const reason = `must be greater than price ${price}, received ${wasPrice}`;
    return { parameter: 'wasPrice', reason };
  }
  if (ean && !productIdsByEan.has(normalizeEan(ean))) {
    return { parameter: 'ean', reason: `must be the EAN of a published product, received ${ean}` };
  }
  return findOfferViolation(promotion, storeIdsByCode);
}
