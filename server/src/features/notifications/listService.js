import { subHours } from 'date-fns/subHours';
import { partition } from 'es-toolkit/array';
import { acquireLock } from '../../clients/database.js';
import { runInTransaction } from '../../clients/transactions.js';
import { deleteDueEdits, listEditRecipients, updateNotificationTexts } from './listQueries.js';
import { emitInboxChanged, storeNotifications } from './service.js';

const BATCH_SIZE = 500;

// Within this time, further edits update an unread message, so a shopping trip makes only one.
const MERGE_WINDOW_HOURS = 1;

function describeEdits({ editorName, editorCount, openItemCount }) {
  const editors = `${editorName || 'Someone'}${editorCount > 1 ? ' and others' : ''}`;
  const remainder = openItemCount === 0 ? 'Nothing' : openItemCount;
  return `${editors} made changes. ${remainder} left to buy.`;
}

function buildNotification(recipient, now) {
  return {
    id: recipient.unreadId,
    userId: recipient.userId,
    actorId: recipient.editorId,
    kind: 'lists',
    deduplicationKey: `list:${recipient.listId}:${now.toISOString()}`,
    title: recipient.listName,
    body: describeEdits(recipient),
    path: `/lists/${recipient.listId}`,
  };
}

/** Returns the number of edits that it processed. `context.db` must be a transaction. */
async function sendListBatch(context) {
  const { db, clock } = context;
  // Two simultaneous batches would not see each other's unread messages.
  await acquireLock(db, 'listNotifications');
  const now = clock.now();
  const edits = await deleteDueEdits(db, { now, limit: BATCH_SIZE });
  const unreadSince = subHours(now, MERGE_WINDOW_HOURS);
  const recipients = await listEditRecipients(db, { edits, unreadSince });

  const notifications = recipients.map((recipient) => buildNotification(recipient, now));
  const [unreadNotifications, newNotifications] = partition(notifications, ({ id }) => id !== null);
  await storeNotifications(context, newNotifications);
  await updateNotificationTexts(db, unreadNotifications);
  emitInboxChanged(
    context,
    unreadNotifications.map(({ userId }) => userId),
  );
  return edits.length;
}

/** Notifies the members of each list with a pending edit that is due. */
export async function sendListNotifications(context) {
  let editCount;
  do {
    editCount = await runInTransaction(context, sendListBatch);
  } while (editCount === BATCH_SIZE);
}
