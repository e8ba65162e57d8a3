import { sendInBatches, sendStoreNewsBatch } from '../notifications/broadcastService.js';
import { deleteNotificationsByKey } from '../notifications/queries.js';
import { emitInboxChanged } from '../notifications/service.js';
import { findStoreIdsByCode } from '../stores/queries.js';
import {
  findAnnouncement,
  increaseRecipientCount,
  lockAnnouncement,
  markAnnouncementSent,
} from './queries.js';

function getDeduplicationKey(announcementId) {
  return `announcement:${announcementId}`;
}

async function sendAnnouncementBatch(context, { id, storeId, afterUserId }) {
  // The lock makes a withdrawal wait for this batch, so that its recall sees every row.
  const { title, body, isWithdrawn } = await lockAnnouncement(context.db, id);
  if (isWithdrawn) return null;

  // The inbox shows the whole text, so it is the subject.
  const message = {
    deduplicationKey: getDeduplicationKey(id),
    title,
    body,
    path: '/notifications',
  };
  const batch = await sendStoreNewsBatch(context, { storeId, afterUserId, message });
  await increaseRecipientCount(context.db, { id, addedCount: batch.userIds.length });
  return batch.lastUserId;
}

export async function sendAnnouncement(context, { id }) {
  const { db, clock } = context;
  const { storeCodes } = await findAnnouncement(db, id);
  const storeIds = storeCodes ? (await findStoreIdsByCode(db, storeCodes)).values() : [null];
  for (const storeId of storeIds) {
    await sendInBatches(context, (batchContext, afterUserId) =>
      sendAnnouncementBatch(batchContext, { id, storeId, afterUserId }),
    );
  }
  await markAnnouncementSent(db, { id, now: clock.now() });
}

export async function recallAnnouncement(context, { id }) {
  emitInboxChanged(context, await deleteNotificationsByKey(context.db, getDeduplicationKey(id)));
}
