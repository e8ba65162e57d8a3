export const DEFAULT_PREFERENCES = { offers: false, storeNews: false, lists: true, orders: true };

export function buildNotification(fields) {
  return {
    id: 'notification-1',
    kind: 'storeNews',
    title: 'New bakery',
    body: 'It opens on Saturday.',
    path: '/profile',
    createdAt: '2027-01-11T09:00:00.000Z',
    isRead: false,
    ...fields,
  };
}

/** Returns the response of GET /notifications. */
export function buildInbox(items) {
  return { items, unreadCount: items.filter(({ isRead }) => !isRead).length };
}
