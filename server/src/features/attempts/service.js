import { addMinutes } from 'date-fns/addMinutes';
import { acquireLock } from '../../clients/database.js';
import { ApiError } from '../../errors/ApiError.js';
import { hashWithSecret } from '../../security/tokens.js';
import { countAttempts, insertAttempt } from './queries.js';

/**
 * Throws TOO_MANY_ATTEMPTS if one of `limits`, each `{ key, maxCount, windowMinutes }`, is reached
 * in its rolling window. `db` must be a transaction: the keys stay locked until it ends, so that
 * simultaneous requests cannot all pass the check before one of them calls `recordAttempt`.
 */
export async function assertAttemptAllowed({ db, config, clock }, limits) {
  const now = clock.now();
  for (const { key, maxCount } of limits) {
    await acquireLock(db, `attempts:${key}`);
    const keyHash = hashWithSecret(config.SECRET_KEY, key);
    const { attemptCount, firstExpiresAt } = await countAttempts(db, { keyHash, now });
    if (attemptCount >= maxCount) {
      const retryAfterSeconds = Math.ceil((firstExpiresAt - now) / 1000);
      throw new ApiError('TOO_MANY_ATTEMPTS', { retryAfterSeconds });
    }
  }
}

/** Counts one attempt against `limits`. To count a failure, commit first and throw afterwards. */
export async function recordAttempt({ db, config, clock }, limits) {
  for (const { key, windowMinutes } of limits) {
    await insertAttempt(db, {
      keyHash: hashWithSecret(config.SECRET_KEY, key),
      expiresAt: addMinutes(clock.now(), windowMinutes),
    });
  }
}
