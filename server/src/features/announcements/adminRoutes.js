import { createPageLoader } from '../../http/pagination.js';
import {
  allowNull,
  BOOLEAN,
  CURSOR,
  defineCollection,
  defineNonBlankText,
  defineObject,
  EXTERNAL_CODE,
  INSTANT,
  INTEGER,
  NO_CONTENT,
} from '../../http/schemas.js';
import { STORE_CODES } from '../promotions/schemas.js';
import { listAnnouncements } from './queries.js';
import { getAnnouncement, publishAnnouncement, withdrawAnnouncement } from './service.js';

const ANNOUNCEMENT_PARAMS = defineObject({ id: EXTERNAL_CODE });

const ANNOUNCEMENT_INPUT = defineObject(
  { id: EXTERNAL_CODE, title: defineNonBlankText(100), body: defineNonBlankText(1000) },
  { storeCodes: STORE_CODES },
);

const ANNOUNCEMENT = defineObject({
  ...ANNOUNCEMENT_INPUT.properties,
  createdAt: INSTANT,
  sentAt: { ...allowNull(INSTANT), description: 'Null until every recipient has it' },
  recipientCount: INTEGER,
  isWithdrawn: BOOLEAN,
});

const loadPage = createPageLoader({
  pageSize: 100,
  keySchemas: { createdAt: INSTANT, id: EXTERNAL_CODE },
});

export function registerAnnouncementAdminRoutes(app, context) {
  const config = { access: 'admin' };

  app.post('/admin/announcements', {
    config,
    schema: {
      summary: 'Send an announcement to the users who have store news turned on',
      body: ANNOUNCEMENT_INPUT,
      response: { 200: ANNOUNCEMENT, 201: ANNOUNCEMENT },
    },
    handler: async (request, reply) => {
      const { announcement, isReplay } = await publishAnnouncement(context, request.body);
      return reply.code(isReplay ? 200 : 201).send(announcement);
    },
  });

  app.get('/admin/announcements', {
    config,
    schema: {
      summary: 'List the announcements, newest first',
      querystring: defineObject({}, { cursor: CURSOR }),
      response: { 200: defineCollection(ANNOUNCEMENT) },
    },
    handler: (request) =>
      loadPage(request.query.cursor, (range) => listAnnouncements(context.db, range)),
  });

  app.get('/admin/announcements/:id', {
    config,
    schema: {
      summary: 'Read an announcement and the progress of its delivery',
      params: ANNOUNCEMENT_PARAMS,
      response: { 200: ANNOUNCEMENT },
    },
    handler: (request) => getAnnouncement(context, request.params.id),
  });

  app.delete('/admin/announcements/:id', {
    config,
    schema: {
      summary: 'Withdraw an announcement and remove it from the inboxes',
      params: ANNOUNCEMENT_PARAMS,
      response: { 204: NO_CONTENT },
    },
    handler: async (request, reply) => {
      await withdrawAnnouncement(context, request.params.id);
      return reply.code(204).send();
    },
  });
}
