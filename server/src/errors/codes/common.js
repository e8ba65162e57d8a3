export const COMMON_ERRORS = {
  INVALID_REQUEST: {
    statusCode: 400,
    message: 'Something in that request was not right. Check it and try again.',
  },
  UNAUTHENTICATED: { statusCode: 401, message: 'Please sign in to continue.' },
  INVALID_API_KEY: {
    statusCode: 401,
    message: 'The Authorization header must be "Bearer <key>" with an API key that is not revoked.',
  },
  WRONG_ROLE: {
    statusCode: 403,
    message: ({ requiredRole, role }) =>
      `This route requires role ${requiredRole}, received ${role}.`,
  },
  WRONG_STORE: {
    statusCode: 403,
    message: ({ keyStoreCode }) => `This API key acts only for storeCode ${keyStoreCode}.`,
  },
  ROUTE_NOT_FOUND: { statusCode: 404, message: 'We could not find what you asked for.' },
  REQUEST_TIMEOUT: { statusCode: 408, message: 'That took too long to send. Try again.' },
  IDEMPOTENCY_CONFLICT: {
    statusCode: 409,
    message: 'That was already sent with different details.',
  },
  BODY_TOO_LARGE: { statusCode: 413, message: 'That is too large to send.' },
  UNSUPPORTED_MEDIA_TYPE: { statusCode: 415, message: 'We cannot read that kind of file.' },
  RATE_LIMITED: { statusCode: 429, message: 'Too many requests. Wait a moment and try again.' },
  TOO_MANY_ATTEMPTS: {
    statusCode: 429,
    message: ({ retryAfterSeconds }) =>
      `Too many attempts. Try again in ${Math.ceil(retryAfterSeconds / 60)} min.`,
  },
  HEADERS_TOO_LARGE: {
    statusCode: 431,
    message: 'The address or headers of that request are too long.',
  },
  INTERNAL_ERROR: { statusCode: 500, message: 'Something went wrong on our side. Try again.' },
  SERVER_OVERLOADED: { statusCode: 503, message: 'Bilberry is busy. Try again in a moment.' },
  SERVICE_UNAVAILABLE: {
    statusCode: 503,
    message: 'Bilberry is unavailable. Try again in a moment.',
  },
};
