import { registerRecordRoutes } from '../../http/recordRoutes.js';
import { defineObject, EXTERNAL_CODE } from '../../http/schemas.js';
import { deactivateReward, findRewardByCode, listRewards, upsertReward } from './queries.js';
import { REWARD, REWARD_INPUT } from './schemas.js';

const REWARD_PARAMS = defineObject({ rewardCode: EXTERNAL_CODE });

export function registerRewardAdminRoutes(app, { db }) {
  app.put('/admin/rewards/:rewardCode', {
    config: { access: 'admin' },
    schema: {
      summary: 'Create or replace a reward',
      params: REWARD_PARAMS,
      body: REWARD_INPUT,
      response: { 200: REWARD },
    },
    handler: ({ params, body }) => upsertReward(db, { ...params, ...body }),
  });

  registerRecordRoutes(app, {
    url: '/admin/rewards',
    params: REWARD_PARAMS,
    record: REWARD,
    notFoundCode: 'REWARD_NOT_FOUND',
    summaries: {
      list: 'List the rewards, inactive ones included',
      read: 'Read a reward',
      withdraw: 'Withdraw a reward, whose pending redemptions can still be collected',
    },
    listRecords: (range) => listRewards(db, range),
    findRecord: (rewardCode) => findRewardByCode(db, rewardCode),
    withdrawRecord: (rewardCode) => deactivateReward(db, rewardCode),
  });
}
