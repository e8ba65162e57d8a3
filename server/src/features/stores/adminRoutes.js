import {
  defineArray,
  defineNonBlankText,
  defineObject,
  EXTERNAL_CODE,
} from '../../http/schemas.js';
import { STORE, STORE_INPUT } from './schemas.js';
import { publishCategoryOrder, publishStore } from './service.js';

export function registerStoreAdminRoutes(app, context) {
  app.put('/admin/stores/:storeCode', {
    config: { access: 'admin' },
    schema: {
      summary: 'Create or replace a store',
      params: defineObject({ storeCode: EXTERNAL_CODE }),
      body: STORE_INPUT,
      response: { 200: STORE },
    },
    handler: (request) => publishStore(context, { ...request.body, ...request.params }),
  });

  app.put('/admin/stores/:storeCode/category-order', {
    config: { access: 'admin' },
    schema: {
      summary: 'Set the walking order of the product categories in a store',
      params: defineObject({ storeCode: EXTERNAL_CODE }),
      body: defineObject({ categories: defineArray(defineNonBlankText(120), { maxItems: 500 }) }),
      response: { 200: STORE },
    },
    handler: (request) => publishCategoryOrder(context, { ...request.body, ...request.params }),
  });
}
