import { ERROR_CATALOGUE } from './catalogue.js';

/** An error that is sent to the caller as `{ code, message, details }`. */
export class ApiError extends Error {
  /**
   * `code` is a key of ERROR_CATALOGUE. `details` names the parameters and values; a
   * `details.retryAfterSeconds` is also sent as the Retry-After header.
   */
  constructor(code, details) {
    const { statusCode, message } = ERROR_CATALOGUE[code];
    super(typeof message === 'function' ? message(details) : message);
    this.name = 'ApiError';
    this.code = code;
    this.statusCode = statusCode;
    this.details = details;
  }
}
