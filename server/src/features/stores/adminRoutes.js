import { registerCsvImport } from '../../csv/importRoute.js';
import { createPageLoader } from '../../http/pagination.js';
import {
  CURSOR,
  defineCollection,
  defineObject,
  EXTERNAL_CODE,
  NO_CONTENT,
} from '../../http/schemas.js';
import {
  getStoreByCode,
  publishCategoryOrder,
  publishStore,
  withdrawStore,
} from './adminService.js';
import { STORE_CSV_FORMAT } from './csvFormat.js';
import { listStores } from './queries.js';
import { ADMIN_STORE, CATEGORY_ORDER, STORE_INPUT } from './schemas.js';
import { addUtcOffsets } from './utcOffsets.js';

const STORE_PARAMS = defineObject({ storeCode: EXTERNAL_CODE });

const loadStorePage = createPageLoader({ pageSize: 100, keySchemas: STORE_PARAMS.properties });

export function registerStoreAdminRoutes(app, context) {
  const { db, clock } = context;
  registerCsvImport(app, context, STORE_CSV_FORMAT);

  app.put('/admin/stores/:storeCode', {
    config: { access: 'admin' },
    schema: {
      summary: 'Create or replace a store',
      params: STORE_PARAMS,
      body: STORE_INPUT,
      response: { 200: ADMIN_STORE },
    },
    handler: (request) => publishStore(context, { ...request.body, ...request.params }),
  });

  app.put('/admin/stores/:storeCode/category-order', {
    config: { access: 'admin' },
    schema: {
      summary: 'Set the walking order of the product categories in a store',
      params: STORE_PARAMS,
      body: CATEGORY_ORDER,
      response: { 200: ADMIN_STORE },
    },
    handler: (request) => publishCategoryOrder(context, { ...request.body, ...request.params }),
  });

  app.get('/admin/stores', {
    config: { access: 'admin' },
    schema: {
      summary: 'List the stores, withdrawn ones included',
      querystring: defineObject({}, { cursor: CURSOR }),
      response: { 200: defineCollection(ADMIN_STORE) },
    },
    handler: async (request) => {
      const page = await loadStorePage(request.query.cursor, (range) => listStores(db, range));
      return { ...page, items: page.items.map((store) => addUtcOffsets(store, clock.now())) };
    },
  });

  app.get('/admin/stores/:storeCode', {
    config: { access: 'admin' },
    schema: { summary: 'Read a store', params: STORE_PARAMS, response: { 200: ADMIN_STORE } },
    handler: (request) => getStoreByCode(context, request.params.storeCode),
  });

  app.delete('/admin/stores/:storeCode', {
    config: { access: 'admin' },
    schema: {
      summary: 'Withdraw a store and cancel its bookings',
      params: STORE_PARAMS,
      response: { 204: NO_CONTENT },
    },
    handler: async (request, reply) => {
      await withdrawStore(context, request.params.storeCode);
      return reply.code(204).send();
    },
  });
}
