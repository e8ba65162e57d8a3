import { ApiError } from '../../errors/ApiError.js';
import { createPageLoader } from '../../http/pagination.js';
import { INSTANT, UUID } from '../../http/schemas.js';
import {
  countUnreadNotifications,
  listNotifications,
  updateInboxReadTime,
  updateNotificationReadTime,
} from './inboxQueries.js';
import { emitInboxChanged } from './service.js';

const loadPage = createPageLoader({ pageSize: 30, keySchemas: { createdAt: INSTANT, id: UUID } });

export async function getInboxPage({ db }, { userId, cursor }) {
  const [page, unreadCount] = await Promise.all([
    loadPage(cursor, (range) => listNotifications(db, { userId, ...range })),
    countUnreadNotifications(db, userId),
  ]);
  return { ...page, unreadCount };
}

export async function markNotificationRead(context, { userId, id }) {
  const now = context.clock.now();
  const notification = await updateNotificationReadTime(context.db, { userId, id, now });
  if (!notification) throw new ApiError('NOTIFICATION_NOT_FOUND', { id });
  emitInboxChanged(context, [userId]);
}

export async function markInboxRead(context, { userId, until }) {
  await updateInboxReadTime(context.db, { userId, until, now: context.clock.now() });
  emitInboxChanged(context, [userId]);
}
