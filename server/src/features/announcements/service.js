import { uniq } from 'es-toolkit/array';
import { pick } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import { IdempotencyConflictError } from '../../errors/IdempotencyConflictError.js';
import { enqueueJob } from '../../jobs/queries.js';
import { findStoreIdsByCode } from '../stores/queries.js';
import { resolveStoreIds } from '../stores/validation.js';
import { findAnnouncement, insertAnnouncement, markAnnouncementWithdrawn } from './queries.js';

async function assertStoresExist(db, storeCodes) {
  resolveStoreIds(storeCodes, await findStoreIdsByCode(db, storeCodes));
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
      throw new IdempotencyConflictError('id', id);
    }
    return { announcement: storedAnnouncement, isReplay: true };
  });
}

/** Stops the delivery and enqueues the removal from the inboxes. Returns the row, if any. */
export function withdrawAnnouncement({ db, clock }, id) {
  return db.runTransaction(async (transaction) => {
    const announcement = await markAnnouncementWithdrawn(transaction, id);
    const job = { name: 'recallAnnouncement', payload: { id }, runAt: clock.now() };
    if (announcement) await enqueueJob(transaction, job);
    return announcement;
  });
}
