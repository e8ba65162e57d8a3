import { parseEanCell } from '../../csv/cells.js';
import { registerCsvImport } from '../../csv/importRoute.js';
import { registerRecordRoutes } from '../../http/recordRoutes.js';
import { defineObject } from '../../http/schemas.js';
import { PRODUCT_CSV_FORMAT } from './csvFormat.js';
import { findProductByEan, listProducts, markProductWithdrawn } from './queries.js';
import { ADMIN_PRODUCT, EAN_INPUT, PRODUCT_INPUT } from './schemas.js';
import { publishProduct } from './service.js';

const PRODUCT_PARAMS = defineObject({ ean: EAN_INPUT });

function parseEan(text) {
  return parseEanCell(text, 'ean');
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
    handler: ({ body, params }) => publishProduct(context, { ...body, ean: parseEan(params.ean) }),
  });

  registerRecordRoutes(app, {
    url: '/admin/products',
    params: PRODUCT_PARAMS,
    record: ADMIN_PRODUCT,
    notFoundCode: 'PRODUCT_NOT_FOUND',
    summaries: {
      list: 'List the products, withdrawn ones included',
      read: 'Read a product',
      withdraw: 'Withdraw a product',
    },
    listRecords: (range) => listProducts(db, range),
    findRecord: (ean) => findProductByEan(db, parseEan(ean)),
    withdrawRecord: (ean) => markProductWithdrawn(db, parseEan(ean)),
    pageSize: 500,
  });
}
