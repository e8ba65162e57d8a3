import { toMinorUnits } from '@bilberry/domain';
import { ApiError } from '../../errors/ApiError.js';

export function assertPositiveAmount(amount) {
  if (toMinorUnits(amount) > 0) return;
  const reason = `must be at least "0.01", received "${amount}"`;
  throw new ApiError('INVALID_REQUEST', { parameter: 'amount', reason });
}

/** Throws if a replayed request has an `amount` other than that of its stored `record`. */
export function assertSameAmount(record, amount) {
  if (toMinorUnits(amount) === toMinorUnits(record.amount)) return;
  const reason = `must be "${record.amount}" as in the first request, received "${amount}"`;
  throw new ApiError('IDEMPOTENCY_CONFLICT', { parameter: 'amount', reason });
}
