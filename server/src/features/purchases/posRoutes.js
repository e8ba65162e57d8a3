import { recordPurchase } from './purchaseService.js';
import { recordRefund } from './refundService.js';
import { POINTS_CHANGE, PURCHASE_INPUT, REFUND_INPUT } from './schemas.js';

export function registerPurchasePosRoutes(app, context) {
  app.post('/pos/purchases', {
    config: { access: 'pos' },
    schema: {
      summary: 'Record a purchase and award its points',
      description: '`receiptId` is unique per store. A replay returns 200.',
      body: PURCHASE_INPUT,
      response: { 200: POINTS_CHANGE, 201: POINTS_CHANGE },
    },
    handler: async (request, reply) => {
      const { purchase, isReplay } = await recordPurchase(context, request.body);
      return reply.code(isReplay ? 200 : 201).send(purchase);
    },
  });

  app.post('/pos/refunds', {
    config: { access: 'pos', allowsAnyStore: true },
    schema: {
      summary: 'Refund part or all of a purchase and reverse its points in proportion',
      description: "`storeCode` is the receipt's store, within which `refundId` is unique.",
      body: REFUND_INPUT,
      response: { 200: POINTS_CHANGE, 201: POINTS_CHANGE },
    },
    handler: async (request, reply) => {
      const { refund, isReplay } = await recordRefund(context, request.body);
      return reply.code(isReplay ? 200 : 201).send(refund);
    },
  });
}
