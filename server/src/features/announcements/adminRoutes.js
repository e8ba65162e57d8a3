import { registerRecordRoutes } from '../../http/recordRoutes.js';
import {
  allowNull,
  BOOLEAN,
  defineNonBlankText,
  defineObject,
  EXTERNAL_CODE,
  INSTANT,
  INTEGER,
} from '../../http/schemas.js';
import { STORE_CODES } from '../stores/schemas.js';
import { findAnnouncement, listAnnouncements } from './queries.js';
import { publishAnnouncement, withdrawAnnouncement } from './service.js';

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

export function registerAnnouncementAdminRoutes(app, context) {
  const { db } = context;

  app.post('/admin/announcements', {
    config: { access: 'admin' },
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

  registerRecordRoutes(app, {
    url: '/admin/announcements',
    params: ANNOUNCEMENT_PARAMS,
    record: ANNOUNCEMENT,
    notFoundCode: 'ANNOUNCEMENT_NOT_FOUND',
    summaries: {
      list: 'List the announcements, newest first',
      read: 'Read an announcement and the progress of its delivery',
      withdraw: 'Withdraw an announcement and remove it from the inboxes',
    },
    listRecords: (range) => listAnnouncements(db, range),
    findRecord: (id) => findAnnouncement(db, id),
    withdrawRecord: (id) => withdrawAnnouncement(context, id),
    keySchemas: { createdAt: INSTANT, id: EXTERNAL_CODE },
  });
}
