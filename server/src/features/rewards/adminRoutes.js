import { ApiError } from '../../errors/ApiError.js';
import { createPageLoader } from '../../http/pagination.js';
import {
  CURSOR,
  defineCollection,
  defineObject,
  EXTERNAL_CODE,
  NO_CONTENT,
} from '../../http/schemas.js';
import { deactivateReward, findRewardByCode, listRewards, upsertReward } from './queries.js';
import { REWARD, REWARD_BODY } from './schemas.js';

const REWARD_PARAMS = defineObject({ rewardCode: EXTERNAL_CODE });

const loadRewardPage = createPageLoader({ pageSize: 100, keySchemas: REWARD_PARAMS.properties });

export function registerRewardAdminRoutes(app, { db }) {
  app.put('/admin/rewards/:rewardCode', {
    config: { access: 'admin' },
    schema: {
      summary: 'Create or replace a reward',
      params: REWARD_PARAMS,
      body: REWARD_BODY,
      response: { 200: REWARD },
    },
    handler: ({ params, body }) => upsertReward(db, { ...params, ...body }),
  });

  app.get('/admin/rewards', {
    config: { access: 'admin' },
    schema: {
      summary: 'List the rewards, inactive ones included',
      querystring: defineObject({}, { cursor: CURSOR }),
      response: { 200: defineCollection(REWARD) },
    },
    handler: (request) => loadRewardPage(request.query.cursor, (range) => listRewards(db, range)),
  });

  app.get('/admin/rewards/:rewardCode', {
    config: { access: 'admin' },
    schema: { summary: 'Read a reward', params: REWARD_PARAMS, response: { 200: REWARD } },
    handler: async (request) => {
      const reward = await findRewardByCode(db, request.params.rewardCode);
      if (!reward) throw new ApiError('REWARD_NOT_FOUND', request.params);
      return reward;
    },
  });

  app.delete('/admin/rewards/:rewardCode', {
    config: { access: 'admin' },
    schema: {
      summary: 'Withdraw a reward',
      description: 'Its pending redemptions can still be collected.',
      params: REWARD_PARAMS,
      response: { 204: NO_CONTENT },
    },
    handler: async (request, reply) => {
      const reward = await deactivateReward(db, request.params.rewardCode);
      if (!reward) throw new ApiError('REWARD_NOT_FOUND', request.params);
      return reply.code(204).send();
    },
  });
}
