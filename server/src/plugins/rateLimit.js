import rateLimit from '@fastify/rate-limit';
import { ApiError } from '../errors/ApiError.js';

/** Limits the requests per IP address in this process. Guessing limits are in features/attempts. */
export async function registerRateLimit(app, { config }) {
  await app.register(rateLimit, {
    max: config.RATE_LIMIT_PER_MINUTE,
    timeWindow: 60_000,
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
    errorResponseBuilder: (request, { ttl }) =>
      new ApiError('RATE_LIMITED', { retryAfterSeconds: Math.ceil(ttl / 1000) }),
  });
}
