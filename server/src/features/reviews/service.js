import { randomUUID } from 'node:crypto';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { acquireLock } from '../../clients/database.js';
import { runInTransaction } from '../../clients/transactions.js';
import { IdempotencyConflictError } from '../../errors/IdempotencyConflictError.js';
import { assertAttemptAllowed, recordAttempt } from '../attempts/service.js';
import { findReview, insertReview } from './queries.js';

const MAX_REVIEWS_PER_IP_PER_HOUR = 60;

function assertSameContent(review, content) {
  if (!isEqual(pick(review, Object.keys(content)), content)) {
    throw new IdempotencyConflictError('id', review.id);
  }
}

/** Stores a review once per `id`. `userId` is null for a guest. Returns `{ review, isReplay }`. */
export function createReview(context, { id: callerId, ipAddress, ...fields }) {
  const id = callerId ?? randomUUID();
  const content = { ...fields, comment: fields.comment.trim() };
  const limits = [
    { key: `reviews:${ipAddress}`, maxCount: MAX_REVIEWS_PER_IP_PER_HOUR, windowMinutes: 60 },
  ];

  return runInTransaction(context, async (transactionContext) => {
    const { db } = transactionContext;
    await acquireLock(db, `review:${id.toLowerCase()}`);
    const storedReview = await findReview(db, id);
    if (storedReview) {
      assertSameContent(storedReview, content);
      return { review: storedReview, isReplay: true };
    }

    await assertAttemptAllowed(transactionContext, limits);
    await recordAttempt(transactionContext, limits);
    const review = await insertReview(db, { id, ...content, at: context.clock.now() });
    return { review, isReplay: false };
  });
}
