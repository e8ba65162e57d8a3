import { parseEanCell } from '../../csv/cells.js';
import { registerCsvImport } from '../../csv/importRoute.js';
import { ApiError } from '../../errors/ApiError.js';
import { createPageLoader } from '../../http/pagination.js';
import { CURSOR, defineCollection, defineObject, NO_CONTENT } from '../../http/schemas.js';
import { PRODUCT_CSV_FORMAT } from './csvFormat.js';
import { findProductByEan, listProducts, markProductWithdrawn } from './queries.js';
import { ADMIN_PRODUCT, EAN_INPUT, PRODUCT_INPUT } from './schemas.js';
import { publishProduct } from './service.js';

const PRODUCT_PARAMS = defineObject({ ean: EAN_INPUT });

const loadProductPage = createPageLoader({ pageSize: 500, keySchemas: PRODUCT_PARAMS.properties });

function readEan(request) {
  return parseEanCell(request.params.ean, 'ean');
}

export function registerProductAdminRoutes(app, context) {
  const { db } = context;
  registerCsvImport(app, context, PRODUCT_CSV_FORMAT);

  app.put('/admin/products/:ean', {
    config: { access: 'admin' },
    schema: {
      summary: 'Create or replace a product',
      params: PRODUCT_PARAMS,
      body: PRODUCT_INPUT,
      response: { 200: ADMIN_PRODUCT },
    },
    handler: (request) => publishProduct(context, { ...request.body, ean: readEan(request) }),
  });

  app.get('/admin/products', {
    config: { access: 'admin' },
    schema: {
      summary: 'List the products, withdrawn ones included',
      querystring: defineObject({}, { cursor: CURSOR }),
      response: { 200: defineCollection(ADMIN_PRODUCT) },
    },
    handler: (request) => loadProductPage(request.query.cursor, (range) => listProducts(db, range)),
  });

  app.get('/admin/products/:ean', {
    config: { access: 'admin' },
    schema: { summary: 'Read a product', params: PRODUCT_PARAMS, response: { 200: ADMIN_PRODUCT } },
    handler: async (request) => {
      const product = await findProductByEan(db, readEan(request));
      if (!product) throw new ApiError('PRODUCT_NOT_FOUND', request.params);
      return product;
    },
  });

  app.delete('/admin/products/:ean', {
    config: { access: 'admin' },
    schema: {
      summary: 'Withdraw a product',
      params: PRODUCT_PARAMS,
      response: { 204: NO_CONTENT },
    },
    handler: async (request, reply) => {
      const product = await markProductWithdrawn(db, readEan(request));
      if (!product) throw new ApiError('PRODUCT_NOT_FOUND', request.params);
      return reply.code(204).send();
    },
  });
}
