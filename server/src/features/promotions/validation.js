import { normalizeEan, toMinorUnits } from '@bilberry/domain';
import { InvalidValueError } from '../../errors/InvalidValueError.js';

export function assertValidityPeriod({ validFrom, validTo }) {
  if (validTo < validFrom) {
    throw new InvalidValueError('validTo', `must not be before validFrom ${validFrom}`, validTo);
  }
}

export function assertPrices({ price, wasPrice }) {
  if (wasPrice && toMinorUnits(wasPrice) <= toMinorUnits(price)) {
    throw new InvalidValueError('wasPrice', `must be greater than price ${price}`, wasPrice);
  }
}

/** Returns the product id of the optional `ean`. Throws for an unknown one. */
export function resolveProductId(ean, productIdsByEan) {
  if (!ean) return null;
  const productId = productIdsByEan.get(normalizeEan(ean));
  if (!productId) throw new InvalidValueError('ean', 'must be the EAN of a published product', ean);
  return productId;
}
