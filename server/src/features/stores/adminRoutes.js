import { defineObject, EXTERNAL_CODE } from '../../http/schemas.js';
import { STORE, STORE_INPUT } from './schemas.js';
import { publishStore } from './service.js';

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
}
