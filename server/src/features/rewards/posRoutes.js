import { defineObject, EXTERNAL_CODE } from '../../http/schemas.js';
import { REDEMPTION } from './schemas.js';
import { confirmRedemption, failRedemption, getRedemptionByCode } from './settlementService.js';

const CODE_PARAMS = defineObject({ redemptionCode: EXTERNAL_CODE });

export function registerRewardPosRoutes(app, context) {
  app.get('/pos/redemptions/:redemptionCode', {
    config: { access: 'pos' },
    schema: {
      summary: 'Read the reward and status of a redemption code',
      params: CODE_PARAMS,
      response: { 200: REDEMPTION },
    },
    handler: (request) => getRedemptionByCode(context, request.params.redemptionCode),
  });

  app.post('/pos/redemptions/:redemptionCode/confirm', {
    config: { access: 'pos' },
    schema: {
      summary: 'Confirm the handover of a reward',
      params: CODE_PARAMS,
      body: defineObject({ scanId: EXTERNAL_CODE }),
      response: { 200: REDEMPTION },
    },
    handler: ({ params, body, apiKey }) =>
      confirmRedemption(context, { ...params, ...body, scanStoreId: apiKey.storeId }),
  });

  app.post('/pos/redemptions/:redemptionCode/fail', {
    config: { access: 'pos' },
    schema: {
      summary: 'Report that a reward cannot be handed over, which restores its points',
      params: CODE_PARAMS,
      response: { 200: REDEMPTION },
    },
    handler: (request) => failRedemption(context, request.params.redemptionCode),
  });
}
