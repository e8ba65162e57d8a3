import { sendInBatches, sendStoreNewsBatch } from '../notifications/broadcastService.js';
import { deleteNotificationsByKey } from '../notifications/queries.js';
import { emitInboxChanged } from '../notifications/service.js';
import { findStoreIdsByCode } from '../promotions/adminQueries.js';
import { findAnnouncement, lockAnnouncement, updateAnnouncementProgress } from './queries.js';

function getDeduplicationKey(announcementId) {
  return `announcement:${announcementId}`;
}

export async function sendAnnouncement(context, { id }) {
  const { title, body, storeCodes } = await findAnnouncement(context.db, id);
  const storeIds = storeCodes && [...(await findStoreIdsByCode(context.db, storeCodes)).values()];
  // The inbox shows the whole text, so it is the subject.
  const message = {
    deduplicationKey: getDeduplicationKey(id),
    title,
    body,
    path: '/notifications',
  };

  await sendInBatches(context, async (batchContext, afterUserId) => {
    const { db, clock } = batchContext;
    // The lock makes a withdrawal wait for this batch, so that its recall sees every row.
    const { isWithdrawn } = await lockAnnouncement(db, id);
    if (isWithdrawn) return null;

    const batch = await sendStoreNewsBatch(batchContext, { storeIds, afterUserId, message });
    const sentAt = batch.lastUserId ? null : clock.now();
    await updateAnnouncementProgress(db, { id, addedCount: batch.userIds.length, sentAt });
    return batch.lastUserId;
  });
}

export async function recallAnnouncement(context, { id }) {
  emitInboxChanged(context, await deleteNotificationsByKey(context.db, getDeduplicationKey(id)));
}
