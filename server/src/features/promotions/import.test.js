import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { postCsv } from '../../../testing/csv.js';
import { createProduct, createStore } from '../../../testing/factories.js';
import { createPromotion } from '../../../testing/offers.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();
await createStore(server, { storeCode: 'ROM01' });
await createStore(server, { storeCode: 'MIL01' });
const product = await createProduct(server, { ean: '96385074' });

const HEADER = 'promotionCode,label,price,validFrom,validTo';
const ROW = 'AVO,Ripe avocado,0.79,2027-01-11,2027-01-17';

beforeEach(() => server.db.query('DELETE FROM promotions'));

async function importLines(lines, query = '') {
  return (await postCsv(server, `/admin/promotions/import${query}`, lines)).json();
}

async function listPromotions() {
  return (await server.admin.get('/admin/promotions')).json().items;
}

test('imports a file as a European spreadsheet saves it', async () => {
  await importLines([
    'Promotion code;Label;Price;Was price;EAN;Valid from;Valid to;Store codes;Tags',
    'AVO;Avocado;0,99 €;1,5;96385074;11.01.2027;17.01.2027;ROM01, MIL01;Vegan',
  ]);

  const [{ id, ...promotion }] = await listPromotions();
  assert.deepEqual(promotion, {
    promotionCode: 'AVO',
    label: 'Avocado',
    price: '0.99',
    wasPrice: '1.50',
    ean: '96385074',
    productId: product.id,
    validFrom: '2027-01-11',
    validTo: '2027-01-17',
    storeCodes: ['MIL01', 'ROM01'],
    tags: ['vegan'],
    isWithdrawn: false,
  });
});

test('keeps the stored values of the columns that a file leaves out', async () => {
  const fields = { ean: '96385074', storeCodes: ['ROM01'], tags: ['vegan'], wasPrice: '1.49' };
  const stored = await createPromotion(server, { promotionCode: 'AVO', ...fields });

  await importLines([HEADER, ROW]);

  assert.deepEqual(await listPromotions(), [{ ...stored, price: '0.79' }]);
});

test('reads an empty storeCodes cell as every store', async () => {
  await createPromotion(server, { promotionCode: 'AVO', storeCodes: ['ROM01'] });

  await importLines([`${HEADER},storeCodes`, `${ROW},`]);

  assert.equal((await listPromotions())[0].storeCodes, null);
});

test('rejects only the row with an unknown store', async () => {
  const report = await importLines([
    `${HEADER},storeCodes`,
    `${ROW},ROM01`,
    'EGG,Eggs,1.99,2027-01-11,2027-01-17,NAP01',
  ]);

  const message = 'storeCodes must have only codes of published stores, received "NAP01"';
  assert.deepEqual(report, {
    importedCount: 1,
    rejectedCount: 1,
    errors: [{ lineNumber: 3, columnName: 'storeCodes', message }],
  });
});

test('names both readings of an ambiguous date', async () => {
  const { errors } = await importLines([HEADER, 'AVO,Avocado,0.99,01/02/2027,2027-03-01']);

  assert.match(errors[0].message, /^validFrom is ambiguous.*2027-02-01 or 2027-01-02/);
});

test('stores nothing in a dry run', async () => {
  const report = await importLines([HEADER, ROW], '?dryRun=true');

  assert.equal(report.importedCount, 1);
  assert.deepEqual(await listPromotions(), []);
});
