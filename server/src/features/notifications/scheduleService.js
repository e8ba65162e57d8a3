import { addCalendarDays, getStoreDateTime, getStoreInstant } from '@bilberry/domain';
import { enqueueBulkJobs } from '../../jobs/queries.js';
import { findFlyer } from '../flyers/queries.js';
import { findStore } from '../stores/queries.js';
import { addUtcOffsets } from '../stores/utcOffsets.js';
import { listStoresWithOfferSubscribers, listStoreTimezones } from './scheduleQueries.js';

const DAY_START = '08:00';
const DAY_END = '21:00';

function isDaytime(time) {
  return time >= DAY_START && time < DAY_END;
}

/** Returns `{ runAt, key }` for the next morning at `store` and, in its daytime, for `now`. */
function listRuns(store, now) {
  const { date, time } = getStoreDateTime(store, now);
  const morning = { date: time < DAY_START ? date : addCalendarDays(date, 1), time: DAY_START };
  const morningRun = { runAt: getStoreInstant(store, morning), key: morning.date };
  return isDaytime(time) ? [{ runAt: now, key: 'now' }, morningRun] : [morningRun];
}

function scheduleStoreJobs({ db, clock }, name, stores) {
  const now = clock.now();
  const jobs = stores.flatMap((store) =>
    listRuns(addUtcOffsets(store, now), now).map(({ runAt, key }) => ({
      name,
      payload: { storeId: store.id },
      runAt,
      jobKey: `${name}:${store.id}:${key}`,
    })),
  );
  return enqueueBulkJobs(db, jobs);
}

export async function scheduleOfferNotifications(context) {
  const stores = await listStoresWithOfferSubscribers(context.db);
  await scheduleStoreJobs(context, 'sendOfferNotifications', stores);
}

/** Without `storeIds`, it schedules every store. */
export async function scheduleStoreNews(context, { storeIds }) {
  await scheduleStoreJobs(context, 'sendStoreNews', await listStoreTimezones(context.db, storeIds));
}

export async function scheduleFlyerNews(context, { flyerId }) {
  const flyer = await findFlyer(context.db, { flyerId });
  if (flyer) await scheduleStoreNews(context, { storeIds: flyer.storeIds });
}

/**
 * Returns the store with its date as `today`, or undefined if it is withdrawn or it is night there.
 * A job that was delayed into the night leaves its work to the morning's job.
 */
export async function findStoreInDaytime({ db, clock }, storeId) {
  const now = clock.now();
  const store = await findStore(db, storeId);
  if (!store) return undefined;
  const { date, time } = getStoreDateTime(addUtcOffsets(store, now), now);
  return isDaytime(time) ? { ...store, today: date } : undefined;
}
