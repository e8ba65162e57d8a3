import { addSeconds } from 'date-fns/addSeconds';
import { enqueueJob } from '../../jobs/queries.js';
import { insertPendingEdit } from './listQueries.js';

// Call these functions with the transaction that causes the notification as `context.db`.

// Promotions that are published one after another within this delay share the day's one message.
const OFFER_DELAY_SECONDS = 5;
const LIST_BATCH_INTERVAL_MS = 10_000;

export function enqueueOfferNotifications({ db, clock }) {
  const name = 'scheduleOfferNotifications';
  const runAt = addSeconds(clock.now(), OFFER_DELAY_SECONDS);
  return enqueueJob(db, { name, jobKey: name, runAt });
}

export function enqueueFlyerNotifications({ db, clock }, flyerId) {
  return enqueueJob(db, { name: 'scheduleFlyerNews', payload: { flyerId }, runAt: clock.now() });
}

export async function enqueueSpecialDayNotifications({ db, clock }, storeIds) {
  if (storeIds.length === 0) return;
  await enqueueJob(db, { name: 'scheduleStoreNews', payload: { storeIds }, runAt: clock.now() });
}

/**
 * Records that `editorId` changed `listId`. The edits of all lists are sent in one batch per
 * interval, one to two intervals later, so only the first edit of a batch enqueues a job.
 */
export async function enqueueListNotification({ db, clock }, { listId, editorId }) {
  const batchIndex = Math.ceil(clock.now() / LIST_BATCH_INTERVAL_MS) + 1;
  const dueAt = new Date(batchIndex * LIST_BATCH_INTERVAL_MS);
  const edit = await insertPendingEdit(db, { listId, editorId, dueAt });
  if (edit?.isFirstDue) await enqueueJob(db, { name: 'sendListNotifications', runAt: dueAt });
}
