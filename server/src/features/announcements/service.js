import { uniq } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { ApiError } from '../../errors/ApiError.js';
import { enqueueJob } from '../../jobs/queries.js';
import { findStoreIdsByCode } from '../promotions/adminQueries.js';
import { findAnnouncement, insertAnnouncement, markAnnouncementWithdrawn } from './queries.js';

async function assertStoresExist(db, storeCodes) {
  const storeIdsByCode = await findStoreIdsByCode(db, storeCodes);
  const unknownCode = storeCodes.find((storeCode) => !storeIdsByCode.has(storeCode));
  if (!unknownCode) return;
  const reason = `must contain only codes of published stores, received ${unknownCode}`;
  throw new ApiError('INVALID_REQUEST', { parameter: 'storeCodes', reason });
}

export async function getAnnouncement({ db }, id) {
  const announcement = await findAnnouncement(db, id);
  if (!announcement) throw new ApiError('ANNOUNCEMENT_NOT_FOUND', { id });
  return announcement;
}

/** Stores an announcement once per `id` and enqueues it. Returns `{ announcement, isReplay }`. */
export function publishAnnouncement({ db, clock }, { id, title, body, storeCodes }) {
  const now = clock.now();
  const content = {
    title: title.trim(),
    body: body.trim(),
    storeCodes: storeCodes ? uniq(storeCodes).sort() : null,
  };

  return db.runTransaction(async (transaction) => {
    const announcement = await insertAnnouncement(transaction, { id, ...content, now });
    if (announcement) {
      if (storeCodes) await assertStoresExist(transaction, storeCodes);
      await enqueueJob(transaction, { name: 'sendAnnouncement', payload: { id }, runAt: now });
      return { announcement, isReplay: false };
    }

    const storedAnnouncement = await findAnnouncement(transaction, id);
    if (!isEqual(pick(storedAnnouncement, Object.keys(content)), content)) {
      throw new ApiError('IDEMPOTENCY_CONFLICT', { id });
    }
    return { announcement: storedAnnouncement, isReplay: true };
  });
}

/** Stops the delivery of the announcement and enqueues its removal from the inboxes. */
export function withdrawAnnouncement({ db, clock }, id) {
  return db.runTransaction(async (transaction) => {
    const announcement = await markAnnouncementWithdrawn(transaction, id);
    if (!announcement) throw new ApiError('ANNOUNCEMENT_NOT_FOUND', { id });
    const job = { name: 'recallAnnouncement', payload: { id }, runAt: clock.now() };
    await enqueueJob(transaction, job);
  });
}
