import { createPageLoader } from '../../http/pagination.js';
import { CURSOR, defineCollection, defineObject, INSTANT, UUID } from '../../http/schemas.js';
import { listPurchases } from './queries.js';
import { PURCHASE, RECEIPT, SPENDING_SUMMARY } from './schemas.js';
import { getReceipt, getRecentReceipts, getSpendingSummary } from './statementService.js';

const loadPurchasePage = createPageLoader({ pageSize: 30, keySchemas: { at: INSTANT, id: UUID } });

export function registerPurchaseRoutes(app, context) {
  app.get('/purchases', {
    schema: {
      summary: 'List the purchases, newest first',
      querystring: defineObject({}, { cursor: CURSOR }),
      response: { 200: defineCollection(PURCHASE) },
    },
    handler: ({ userId, query }) =>
      loadPurchasePage(query.cursor, (range) => listPurchases(context.db, { userId, ...range })),
  });

  app.get('/purchases/recent', {
    schema: {
      summary: 'List the purchases of the last 7 days with their lines, newest first',
      response: { 200: defineCollection(RECEIPT) },
    },
    handler: async (request) => ({ items: await getRecentReceipts(context, request.userId) }),
  });

  app.get('/purchases/summary', {
    schema: {
      summary: 'Read the spending and discounts of the last 12 calendar months',
      response: { 200: SPENDING_SUMMARY },
    },
    handler: (request) => getSpendingSummary(context, request.userId),
  });

  app.get('/purchases/:id', {
    schema: {
      summary: 'Read a purchase with its lines',
      params: defineObject({ id: UUID }),
      response: { 200: RECEIPT },
    },
    handler: ({ userId, params }) => getReceipt(context, { userId, purchaseId: params.id }),
  });
}
