import { ApiError } from './ApiError.js';

/** An IDEMPOTENCY_CONFLICT error: `id`, the value of `parameter`, belongs to another request. */
export class IdempotencyConflictError extends ApiError {
  constructor(parameter, id) {
    const reason = `${id} was already sent with other content`;
    super('IDEMPOTENCY_CONFLICT', { parameter, reason });
  }
}
