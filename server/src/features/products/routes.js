import { sendCachedJson } from '../../cache/catalogueCache.js';
import { ApiError } from '../../errors/ApiError.js';
import { defineArray, defineObject, defineText } from '../../http/schemas.js';
import { EAN_INPUT, PRODUCT } from './schemas.js';
import { searchProducts } from './searchService.js';
import { getProductByEan } from './service.js';

export function registerProductRoutes(app, context) {
  app.get('/products', {
    config: { access: 'public' },
    schema: {
      summary: 'Search the products, or read one by barcode',
      description: 'With `q` the response is `{ items }`. With `ean` it is one product, or 404.',
      querystring: defineObject({}, { q: defineText(200), ean: EAN_INPUT }),
      response: { 200: defineObject({}, { items: defineArray(PRODUCT), ...PRODUCT.properties }) },
    },
    handler: async (request, reply) => {
      const { q, ean } = request.query;
      if (ean !== undefined) return getProductByEan(context, ean);
      if (q === undefined) {
        throw new ApiError('INVALID_REQUEST', { parameter: 'q', reason: 'or ean is required' });
      }
      const loadBody = async () => ({ items: await searchProducts(context, q) });
      return sendCachedJson(reply, { db: context.db, key: `productSearch ${q}` }, loadBody);
    },
  });
}
