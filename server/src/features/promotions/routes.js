import { sendCachedJson } from '../../cache/catalogueCache.js';
import { CURRENT_PROMOTIONS, STORE_QUERY } from './schemas.js';
import { getPromotionSelection, getSelectedPromotions } from './service.js';

export function registerPromotionRoutes(app, context) {
  app.get('/promotions', {
    config: { access: 'public' },
    schema: {
      summary: "List the promotions that are valid on the store's date",
      querystring: STORE_QUERY,
      response: { 200: CURRENT_PROMOTIONS },
    },
    handler: async (request, reply) => {
      const selection = await getPromotionSelection(context, request.query);
      const key = `promotions ${JSON.stringify(selection)}`;
      const loadBody = () => getSelectedPromotions(context, selection);
      return sendCachedJson(reply, { db: context.db, key }, loadBody);
    },
  });
}
