import { toDecimalString, toMinorUnits } from '@bilberry/domain';
import { sumBy } from 'es-toolkit/math';

/** Returns the decimal string `amount` with two fraction digits. */
export function normalizeAmount(amount) {
  return toDecimalString(toMinorUnits(amount));
}

export function sumAmounts(amounts) {
  return toDecimalString(sumBy(amounts, toMinorUnits));
}
