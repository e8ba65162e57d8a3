/** A non-negative decimal string with at most eight integer digits and two fraction digits. */
export const MONEY_PATTERN = /^\d{1,8}(\.\d{1,2})?$/;

const MINOR_UNITS_PER_UNIT = 100;

/** Converts a decimal string such as "12.30" or "-0.5" to integer minor units. */
export function toMinorUnits(amount) {
  const match = /^(-?)(\d+)(?:\.(\d{1,2}))?$/.exec(amount);
  if (!match) {
    throw new RangeError(`amount must be a decimal string such as "12.30", received ${amount}`);
  }
  const [, sign, integerDigits, fractionDigits = ''] = match;
  return Number(`${sign}${integerDigits}${fractionDigits.padEnd(2, '0')}`);
}

/** Converts integer `minorUnits` to a decimal string with two fraction digits. */
export function toDecimalString(minorUnits) {
  const sign = minorUnits < 0 ? '-' : '';
  const magnitude = Math.abs(minorUnits);
  const fractionDigits = String(magnitude % MINOR_UNITS_PER_UNIT).padStart(2, '0');
  return `${sign}${Math.floor(magnitude / MINOR_UNITS_PER_UNIT)}.${fractionDigits}`;
}

/** Returns the decimal string `amount` with two fraction digits. */
export function normalizeAmount(amount) {
  return toDecimalString(toMinorUnits(amount));
}

/** Returns the exact sum of the decimal strings `amounts`. */
export function sumAmounts(amounts) {
  return toDecimalString(amounts.reduce((sum, amount) => sum + toMinorUnits(amount), 0));
}
