import { defineObject } from '../../http/schemas.js';
import { ADMIN_PRODUCT, EAN_INPUT, PRODUCT_INPUT } from './schemas.js';
import { publishProduct } from './service.js';

export function registerProductAdminRoutes(app, context) {
  app.put('/admin/products/:ean', {
    config: { access: 'admin' },
    schema: {
      summary: 'Create or replace a product',
      params: defineObject({ ean: EAN_INPUT }),
      body: PRODUCT_INPUT,
      response: { 200: ADMIN_PRODUCT },
    },
    handler: (request) => publishProduct(context, { ...request.body, ...request.params }),
  });
}
