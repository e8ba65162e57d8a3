import { randomUUID } from 'node:crypto';
import { acquireLock } from '../../clients/database.js';
import { ApiError } from '../../errors/ApiError.js';
import { assertAttemptAllowed, recordAttempt } from '../attempts/service.js';
import { findReview, insertReview } from './queries.js';

const MAX_REVIEWS_PER_IP_PER_HOUR = 60;

function assertSameContent(review, content) {
  if (Object.entries(content).some(([key, value]) => review[key] !== value)) {
    throw new ApiError('IDEMPOTENCY_CONFLICT', { id: review.id });
  }
}

/** Stores a review once per `id`. `userId` is null for a guest. Returns `{ review, isReplay }`. */
export function createReview(context, { id = randomUUID(), ipAddress, ...fields }) {
  const content = { ...fields, comment: fields.comment.trim() };
  const limits = [
    { key: `reviews:${ipAddress}`, maxCount: MAX_REVIEWS_PER_IP_PER_HOUR, windowMinutes: 60 },
  ];

  return context.db.runTransaction(async (transaction) => {
    await acquireLock(transaction, `review:${id.toLowerCase()}`);
    const storedReview = await findReview(transaction, id);
    if (storedReview) {
      assertSameContent(storedReview, content);
      return { review: storedReview, isReplay: true };
    }

    const transactionContext = { ...context, db: transaction };
    await assertAttemptAllowed(transactionContext, limits);
    await recordAttempt(transactionContext, limits);
    const review = await insertReview(transaction, { id, ...content, at: context.clock.now() });
    return { review, isReplay: false };
  });
}
