import { parseEanCell } from '../../csv/cells.js';
import { analyzeProducts, listProductsByEans } from './queries.js';
import { PRODUCT_INPUT } from './schemas.js';
import { flushSearchIndex } from './searchQueries.js';
import { lockProducts, saveProducts } from './service.js';

const SCHEMAS = PRODUCT_INPUT.properties;

async function saveProductRows({ db }, { rows }) {
  await lockProducts(db);
  const eans = rows.map(({ ean }) => ean);
  const storedProducts = await listProductsByEans(db, eans);
  const productsByEan = new Map(storedProducts.map((product) => [product.ean, product]));
  const products = rows.map((row) => ({ ...productsByEan.get(row.ean), ...row }));
  await saveProducts(db, products);
}

async function finishProductImport({ db }) {
  await flushSearchIndex(db);
  await analyzeProducts(db);
}

export const PRODUCT_CSV_FORMAT = {
  url: '/admin/products/import',
  summary: 'Import products from a CSV file',
  keyField: 'ean',
  columns: {
    ean: { name: 'ean', isRequired: true, parse: parseEanCell },
    name: { name: 'name', isRequired: true, schema: SCHEMAS.name },
    brand: { name: 'brand', schema: SCHEMAS.brand },
    category: { name: 'category', schema: SCHEMAS.category },
    imageUrl: { name: 'imageUrl', schema: SCHEMAS.imageUrl },
  },
  saveRows: saveProductRows,
  finishImport: finishProductImport,
};
