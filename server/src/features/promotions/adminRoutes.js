import { registerCsvImport } from '../../csv/importRoute.js';
import { ApiError } from '../../errors/ApiError.js';
import { createPageLoader } from '../../http/pagination.js';
import { CURSOR, defineCollection, defineObject, NO_CONTENT } from '../../http/schemas.js';
import { listPromotions, withdrawPromotion } from './adminQueries.js';
import { getPromotion, publishPromotion } from './adminService.js';
import { PROMOTION_CSV_FORMAT } from './csvFormat.js';
import { ADMIN_PROMOTION, PROMOTION_INPUT, PROMOTION_PARAMS } from './schemas.js';

const loadPage = createPageLoader({ pageSize: 100, keySchemas: PROMOTION_PARAMS.properties });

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

  app.get('/admin/promotions', {
    config: { access: 'admin' },
    schema: {
      summary: 'List the promotions, including future, ended and withdrawn ones',
      querystring: defineObject({}, { cursor: CURSOR }),
      response: { 200: defineCollection(ADMIN_PROMOTION) },
    },
    handler: (request) => loadPage(request.query.cursor, (range) => listPromotions(db, range)),
  });

  app.get('/admin/promotions/:promotionCode', {
    config: { access: 'admin' },
    schema: {
      summary: 'Read a promotion',
      params: PROMOTION_PARAMS,
      response: { 200: ADMIN_PROMOTION },
    },
    handler: (request) => getPromotion(context, request.params.promotionCode),
  });

  app.delete('/admin/promotions/:promotionCode', {
    config: { access: 'admin' },
    schema: {
      summary: 'Withdraw a promotion',
      description: 'Its flyer hotspots are hidden too. Publishing it again restores it.',
      params: PROMOTION_PARAMS,
      response: { 204: NO_CONTENT },
    },
    handler: async (request, reply) => {
      const promotion = await withdrawPromotion(db, request.params.promotionCode);
      if (!promotion) throw new ApiError('PROMOTION_NOT_FOUND', request.params);
      return reply.code(204).send();
    },
  });
}
