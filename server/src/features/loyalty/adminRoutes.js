import { registerCsvImport } from '../../csv/importRoute.js';
import { CURSOR, defineObject } from '../../http/schemas.js';
import { LOYALTY_CARD_CSV_FORMAT } from './csvFormat.js';
import { adjustPoints, getCardLedger } from './ledgerService.js';
import { ADJUSTMENT, ADJUSTMENT_INPUT, CARD_LEDGER, CARD_NUMBER } from './schemas.js';

const CARD_PARAMS = defineObject({ cardNumber: CARD_NUMBER });

export function registerLoyaltyAdminRoutes(app, context) {
  registerCsvImport(app, context, LOYALTY_CARD_CSV_FORMAT);

  app.get('/admin/loyalty-cards/:cardNumber', {
    config: { access: 'admin' },
    schema: {
      summary: "Read a card's balance and ledger",
      params: CARD_PARAMS,
      querystring: defineObject({}, { cursor: CURSOR }),
      response: { 200: CARD_LEDGER },
    },
    handler: ({ params, query }) => getCardLedger(context, { ...params, cursor: query.cursor }),
  });

  app.post('/admin/loyalty-cards/:cardNumber/adjustments', {
    config: { access: 'admin' },
    schema: {
      summary: 'Add or remove points, with a reason',
      params: CARD_PARAMS,
      body: ADJUSTMENT_INPUT,
      response: { 200: ADJUSTMENT, 201: ADJUSTMENT },
    },
    handler: async ({ params, body, apiKey }, reply) => {
      const { adjustment, isReplay } = await adjustPoints(context, {
        ...params,
        ...body,
        apiKeyId: apiKey.id,
      });
      return reply.code(isReplay ? 200 : 201).send(adjustment);
    },
  });
}
