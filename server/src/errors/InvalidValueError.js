import { ApiError } from './ApiError.js';

const MAX_RECEIVED_LENGTH = 100;

/** An INVALID_REQUEST error: the `value` of `parameter` does not meet `requirement`. */
export class InvalidValueError extends ApiError {
  constructor(parameter, requirement, value) {
    const received = JSON.stringify(value ?? null).slice(0, MAX_RECEIVED_LENGTH);
    super('INVALID_REQUEST', { parameter, reason: `${requirement}, received ${received}` });
  }
}
