import { addSeconds } from 'date-fns/addSeconds';
import { enqueueJob } from '../../jobs/queries.js';

// Call the enqueue functions with the transaction that causes the notification as `context.db`.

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
 * Returns the `due_at` for the SQL function record_list_edit. The edits of all lists are sent in one
 * batch per interval, one to two intervals later.
 */
export function getListNotificationDueAt(now) {
  const batchIndex = Math.ceil(now / LIST_BATCH_INTERVAL_MS) + 1;
  return new Date(batchIndex * LIST_BATCH_INTERVAL_MS);
}
