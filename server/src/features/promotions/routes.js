import { CURRENT_PROMOTIONS, STORE_QUERY } from './schemas.js';
import { getCurrentPromotions } from './service.js';

export function registerPromotionRoutes(app, context) {
  app.get('/promotions', {
    config: { access: 'public' },
    schema: {
      summary: "List the promotions that are valid on the store's date",
      querystring: STORE_QUERY,
      response: { 200: CURRENT_PROMOTIONS },
    },
    handler: (request) => getCurrentPromotions(context, request.query),
  });
}
