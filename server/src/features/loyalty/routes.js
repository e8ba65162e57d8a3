import { CURSOR, defineCollection, defineObject } from '../../http/schemas.js';
import { getUserLedger } from './ledgerService.js';
import { linkCard } from './linkService.js';
import { findLoyaltyCardByUser } from './queries.js';
import { CARD_LINK_INPUT, LEDGER_ENTRY, LOYALTY_CARD } from './schemas.js';

export function registerLoyaltyRoutes(app, context) {
  app.get('/loyalty/card', {
    schema: { summary: 'Read the loyalty card', response: { 200: LOYALTY_CARD } },
    handler: (request) => findLoyaltyCardByUser(context.db, request.userId),
  });

  app.get('/loyalty/ledger', {
    schema: {
      summary: 'List the changes of the points balance, newest first',
      querystring: defineObject({}, { cursor: CURSOR }),
      response: { 200: defineCollection(LEDGER_ENTRY) },
    },
    handler: ({ userId, query }) => getUserLedger(context, { userId, cursor: query.cursor }),
  });

  app.post('/loyalty/linked-cards', {
    schema: {
      summary: 'Link an imported card by its number and PIN',
      body: CARD_LINK_INPUT,
      response: { 200: LOYALTY_CARD },
    },
    handler: ({ userId, body, ip }) => linkCard(context, { ...body, userId, ipAddress: ip }),
  });
}
