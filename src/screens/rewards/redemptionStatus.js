import { formatInstant } from '../../utils/formatting';
import { formatPoints } from '../loyalty/formatting';

const FAILURE_LABELS = { cancelled: 'Cancelled', expired: 'Expired', unavailable: 'Not available' };

export function isCollectable({ status, expiresAt }, now) {
  return status === 'pending' && new Date(expiresAt) > now;
}

/** Returns the `{ label, tone, hint }` of `redemption` at the Date `now`. */
export function describeRedemptionStatus(redemption, now) {
  const { status, failureReason, points, expiresAt, settledAt } = redemption;
  if (isCollectable(redemption, now)) {
    const deadline = `${formatInstant(expiresAt, 'dayMonth')}, ${formatInstant(expiresAt, 'time')}`;
    return { label: 'Ready to collect', tone: 'success', hint: `Collect by ${deadline}` };
  }
  if (status === 'confirmed') {
    const hint = `Picked up on ${formatInstant(settledAt, 'date')}`;
    return { label: 'Collected', tone: 'primary', hint };
  }
  // A cached redemption is still pending after its expiry, and then has no failureReason.
  const label = FAILURE_LABELS[failureReason ?? 'expired'];
  return { label, tone: 'warning', hint: `${formatPoints(points)} returned to your card` };
}
