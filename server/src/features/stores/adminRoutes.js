import { registerCsvImport } from '../../csv/importRoute.js';
import { registerRecordRoutes } from '../../http/recordRoutes.js';
import { publishCategoryOrder, publishStore, withdrawStore } from './adminService.js';
import { STORE_CSV_FORMAT } from './csvFormat.js';
import { findStoreByCode, listStores } from './queries.js';
import { ADMIN_STORE, CATEGORY_ORDER, STORE_INPUT, STORE_PARAMS } from './schemas.js';
import { addUtcOffsets } from './utcOffsets.js';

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

  registerRecordRoutes(app, {
    url: '/admin/stores',
    params: STORE_PARAMS,
    record: ADMIN_STORE,
    notFoundCode: 'STORE_NOT_FOUND',
    summaries: {
      list: 'List the stores, withdrawn ones included',
      read: 'Read a store',
      withdraw: 'Withdraw a store and cancel its bookings',
    },
    listRecords: (range) => listStores(db, range),
    findRecord: (storeCode) => findStoreByCode(db, storeCode),
    withdrawRecord: (storeCode) => withdrawStore(context, storeCode),
    describeRecord: (store) => addUtcOffsets(store, clock.now()),
  });
}
