import { runInTransaction } from '../../clients/transactions.js';
import { insertStoreNews } from './queries.js';
import { emitInboxChanged } from './service.js';

const BATCH_SIZE = 5000;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

/**
 * Stores `message`, `{ deduplicationKey, title, body, path }`, for one batch of the store news
 * subscribers of `storeId`, or of the whole chain if that is null.
 * Returns `{ userIds, lastUserId }`, where `lastUserId` is null for the last batch.
 */
export async function sendStoreNewsBatch(context, { storeId, afterUserId, message }) {
  const now = context.clock.now();
  const params = { storeId, afterUserId, limit: BATCH_SIZE, message, now };
  const batch = await insertStoreNews(context.db, params);
  emitInboxChanged(context, batch.userIds);
  return batch;
}

/**
 * Calls `sendBatch(context, afterUserId)` in one transaction per batch, until it returns no user id
 * to continue after. A retried job starts from the first batch, so `sendBatch` must be idempotent.
 */
export async function sendInBatches(context, sendBatch) {
  let lastUserId = NIL_UUID;
  while (lastUserId) {
    const afterUserId = lastUserId;
    lastUserId = await runInTransaction(context, (transactionContext) =>
      sendBatch(transactionContext, afterUserId),
    );
  }
}
