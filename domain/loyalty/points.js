import { toMinorUnits } from '../money.js';

// A rate is scaled to an integer, because 100 * 0.29 is below 29 in floating point.
const RATE_SCALE = 1_000_000;

/** Returns `value * numerator / denominator` for non-negative integers, exactly and rounded down. */
function multiplyByRatio(value, numerator, denominator) {
  return Number((BigInt(value) * BigInt(numerator)) / BigInt(denominator));
}

/** Returns the points that the decimal string `amount` earns, rounded down. */
export function computeEarnedPoints(amount, pointsPerCurrencyUnit) {
  const scaledRate = Math.round(pointsPerCurrencyUnit * RATE_SCALE);
  return multiplyByRatio(toMinorUnits(amount), scaledRate, toMinorUnits('1') * RATE_SCALE);
}

/** Returns how many of a purchase's `points` the cumulative `refundedAmount` reverses in total. */
export function computeRefundedPoints({ points, amount }, refundedAmount) {
  if (toMinorUnits(amount) === 0) return points;
  return multiplyByRatio(points, toMinorUnits(refundedAmount), toMinorUnits(amount));
}
