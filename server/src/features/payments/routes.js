import { defineCollection } from '../../http/schemas.js';
import { requirePaymentGateway } from '../wallet/availability.js';
import { listUserPayments } from './historyQueries.js';
import { USER_PAYMENT } from './schemas.js';

const RECENT_PAYMENT_COUNT = 10;

export function registerPaymentRoutes(app, context) {
  requirePaymentGateway(app, context);

  app.get('/wallet/payments', {
    schema: {
      summary: `List the last ${RECENT_PAYMENT_COUNT} payments made with the app`,
      response: { 200: defineCollection(USER_PAYMENT) },
    },
    handler: async ({ userId }) => ({
      items: await listUserPayments(context.db, { userId, limit: RECENT_PAYMENT_COUNT }),
    }),
  });
}
