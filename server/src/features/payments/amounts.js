import { toMinorUnits } from '@bilberry/domain';
import { InvalidValueError } from '../../errors/InvalidValueError.js';

export function assertPositiveAmount(amount) {
  if (toMinorUnits(amount) > 0) return;
  throw new InvalidValueError('amount', 'must be at least "0.01"', amount);
}
