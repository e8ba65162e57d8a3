import { ApiError } from './ApiError.js';
import { describeValue } from './describeValue.js';

/** An INVALID_REQUEST error: the `value` of `parameter` does not meet `requirement`. */
export class InvalidValueError extends ApiError {
  constructor(parameter, requirement, value) {
    const reason = `${requirement}, received ${describeValue(value)}`;
    super('INVALID_REQUEST', { parameter, reason });
  }
}
