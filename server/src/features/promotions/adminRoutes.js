import { registerCsvImport } from '../../csv/importRoute.js';
import { registerRecordRoutes } from '../../http/recordRoutes.js';
import { findPromotionByCode, listPromotions, markPromotionWithdrawn } from './adminQueries.js';
import { publishPromotion } from './adminService.js';
import { PROMOTION_CSV_FORMAT } from './csvFormat.js';
import { ADMIN_PROMOTION, PROMOTION_INPUT, PROMOTION_PARAMS } from './schemas.js';

export function registerPromotionAdminRoutes(app, context) {
  const { db } = context;
  registerCsvImport(app, context, PROMOTION_CSV_FORMAT);

  app.put('/admin/promotions/:promotionCode', {
    config: { access: 'admin' },
    schema: {
      summary: 'Create or replace a promotion',
      description: "Shoppers see it from validFrom to validTo inclusive, by their store's date.",
      params: PROMOTION_PARAMS,
      body: PROMOTION_INPUT,
      response: { 200: ADMIN_PROMOTION },
    },
    handler: (request) => publishPromotion(context, { ...request.body, ...request.params }),
  });

  registerRecordRoutes(app, {
    url: '/admin/promotions',
    params: PROMOTION_PARAMS,
    record: ADMIN_PROMOTION,
    notFoundCode: 'PROMOTION_NOT_FOUND',
    summaries: {
      list: 'List the promotions, including future, ended and withdrawn ones',
      read: 'Read a promotion',
      withdraw: 'Withdraw a promotion, which also hides its flyer hotspots',
    },
    listRecords: (range) => listPromotions(db, range),
    findRecord: (promotionCode) => findPromotionByCode(db, promotionCode),
    withdrawRecord: (promotionCode) => markPromotionWithdrawn(db, promotionCode),
  });
}
