import { registerRecordRoutes } from '../../http/recordRoutes.js';
import { publishFlyer } from './adminService.js';
import { findFlyerByCode, listFlyers, markFlyerWithdrawn } from './queries.js';
import { ADMIN_FLYER, FLYER_INPUT, FLYER_PARAMS } from './schemas.js';

export function registerFlyerAdminRoutes(app, context) {
  const { db } = context;

  app.put('/admin/flyers/:flyerCode', {
    config: { access: 'admin' },
    schema: {
      summary: 'Create or replace a flyer',
      description: 'A hotspot is shown only where and while its promotion is valid.',
      params: FLYER_PARAMS,
      body: FLYER_INPUT,
      response: { 200: ADMIN_FLYER },
    },
    handler: (request) => publishFlyer(context, { ...request.body, ...request.params }),
  });

  registerRecordRoutes(app, {
    url: '/admin/flyers',
    params: FLYER_PARAMS,
    record: ADMIN_FLYER,
    notFoundCode: 'FLYER_NOT_FOUND',
    summaries: {
      list: 'List the flyers, including future, ended and withdrawn ones',
      read: 'Read a flyer',
      withdraw: 'Withdraw a flyer, but not its promotions',
    },
    listRecords: (range) => listFlyers(db, range),
    findRecord: (flyerCode) => findFlyerByCode(db, flyerCode),
    withdrawRecord: (flyerCode) => markFlyerWithdrawn(db, flyerCode),
    pageSize: 20,
  });
}
