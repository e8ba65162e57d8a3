import {
  BOOLEAN,
  CURSOR,
  defineArray,
  defineEnum,
  defineNonBlankText,
  defineObject,
  INSTANT,
  INTEGER,
  NO_CONTENT,
  STRING,
  UUID,
} from '../../http/schemas.js';
import { getInboxPage, markInboxRead, markNotificationRead } from './inboxService.js';
import { findPreferences, upsertPreferences, upsertPushToken } from './preferenceQueries.js';

const TOGGLES = { offers: BOOLEAN, storeNews: BOOLEAN, lists: BOOLEAN, orders: BOOLEAN };

const NOTIFICATION = defineObject({
  id: UUID,
  kind: defineEnum([...Object.keys(TOGGLES), 'bookings']),
  title: STRING,
  body: STRING,
  path: { ...STRING, description: 'The deep link path of the subject' },
  createdAt: INSTANT,
  isRead: BOOLEAN,
});

const INBOX_PAGE = defineObject(
  { items: defineArray(NOTIFICATION), unreadCount: INTEGER },
  { nextCursor: STRING },
);

export function registerInboxRoutes(app, context) {
  app.get('/notifications', {
    schema: {
      summary: 'List the notifications, newest first',
      querystring: defineObject({}, { cursor: CURSOR }),
      response: { 200: INBOX_PAGE },
    },
    handler: ({ userId, query }) => getInboxPage(context, { userId, ...query }),
  });

  app.post('/notifications/:id/read', {
    schema: {
      summary: 'Mark a notification as read',
      params: defineObject({ id: UUID }),
      response: { 204: NO_CONTENT },
    },
    handler: async ({ userId, params }, reply) => {
      await markNotificationRead(context, { userId, ...params });
      return reply.code(204).send();
    },
  });

  app.post('/notifications/read', {
    schema: {
      summary: 'Mark all notifications as read',
      description: '`until` is the newest `createdAt` that the user has seen.',
      body: defineObject({ until: INSTANT }),
      response: { 204: NO_CONTENT },
    },
    handler: async ({ userId, body }, reply) => {
      await markInboxRead(context, { userId, ...body });
      return reply.code(204).send();
    },
  });
}

export function registerPreferenceRoutes(app, { db }) {
  app.get('/me/notification-preferences', {
    schema: { summary: 'Read the notification toggles', response: { 200: defineObject(TOGGLES) } },
    handler: (request) => findPreferences(db, request.userId),
  });

  app.put('/me/notification-preferences', {
    schema: {
      summary: 'Set the notification toggles',
      description: 'A toggle that is left out keeps its value.',
      body: defineObject({}, TOGGLES),
      response: { 200: defineObject(TOGGLES) },
    },
    handler: (request) => upsertPreferences(db, request.userId, request.body),
  });

  app.put('/me/push-token', {
    schema: {
      summary: "Register the phone's push token until the session ends",
      body: defineObject({ pushToken: defineNonBlankText(500) }),
      response: { 204: NO_CONTENT },
    },
    handler: async ({ sessionId, body }, reply) => {
      await upsertPushToken(db, { sessionId, ...body });
      return reply.code(204).send();
    },
  });
}
