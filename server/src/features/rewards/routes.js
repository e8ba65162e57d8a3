import { createPageLoader } from '../../http/pagination.js';
import {
  BOOLEAN,
  CURSOR,
  defineCollection,
  defineObject,
  INSTANT,
  UUID,
} from '../../http/schemas.js';
import { listActiveRewards } from './queries.js';
import { listRedemptions } from './redemptionQueries.js';
import { createRedemption } from './redemptionService.js';
import { REDEMPTION, REDEMPTION_INPUT, REWARD } from './schemas.js';
import { cancelRedemption } from './settlementService.js';

const ID_PARAMS = defineObject({ id: UUID });

const loadRedemptionPage = createPageLoader({
  pageSize: 50,
  keySchemas: { isPending: BOOLEAN, at: INSTANT, id: UUID },
});

export function registerRewardRoutes(app, context) {
  const { db } = context;

  app.get('/rewards', {
    schema: {
      summary: 'List the active rewards, cheapest first',
      response: { 200: defineCollection(REWARD) },
    },
    handler: async () => ({ items: await listActiveRewards(db) }),
  });

  app.post('/rewards/:id/redeem', {
    schema: {
      summary: 'Reserve the points for a reward and get its redemption code',
      params: ID_PARAMS,
      body: REDEMPTION_INPUT,
      response: { 200: REDEMPTION, 201: REDEMPTION },
    },
    handler: async ({ userId, params, body }, reply) => {
      const { redemption, isReplay } = await createRedemption(context, {
        ...body,
        userId,
        rewardId: params.id,
      });
      return reply.code(isReplay ? 200 : 201).send(redemption);
    },
  });

  app.get('/redemptions', {
    schema: {
      summary: 'List the redemptions, pending ones first',
      querystring: defineObject({}, { cursor: CURSOR }),
      response: { 200: defineCollection(REDEMPTION) },
    },
    handler: ({ userId, query }) =>
      loadRedemptionPage(query.cursor, (range) => listRedemptions(db, { userId, ...range })),
  });

  app.post('/redemptions/:id/cancel', {
    schema: {
      summary: 'Cancel a pending redemption and restore its points',
      params: ID_PARAMS,
      response: { 200: REDEMPTION },
    },
    handler: ({ userId, params }) => cancelRedemption(context, { id: params.id, userId }),
  });
}
