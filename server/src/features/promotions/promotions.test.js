import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { createProduct, createStore } from '../../../testing/factories.js';
import { createPromotion, putPromotion } from '../../../testing/offers.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();
const rome = await createStore(server, { storeCode: 'ROM01' });
const milan = await createStore(server, { storeCode: 'MIL01' });
const dublin = await createStore(server, { storeCode: 'DUB01', timezone: 'Europe/Dublin' });

beforeEach(() => server.db.query('DELETE FROM promotions'));

async function listLabels(store) {
  const response = await server.guest.get(`/promotions${store ? `?storeId=${store.id}` : ''}`);
  return response.json().items.map((promotion) => promotion.label);
}

for (const [title, instant, store, expectedLabels] of [
  ['hides a promotion before validFrom', '2027-01-10T22:59:59Z', rome, []],
  ['shows a promotion from midnight on validFrom', '2027-01-10T23:00:00Z', rome, ['Ripe avocado']],
  ['shows a promotion until the end of validTo', '2027-01-17T22:59:59Z', rome, ['Ripe avocado']],
  ['hides a promotion after validTo', '2027-01-17T23:00:00Z', rome, []],
  ["uses the date of the store's own time zone", '2027-01-10T23:30:00Z', dublin, []],
  [
    'uses the most common time zone without a store',
    '2027-01-10T23:30:00Z',
    null,
    ['Ripe avocado'],
  ],
]) {
  test(title, async () => {
    await createPromotion(server, { validFrom: '2027-01-11', validTo: '2027-01-17' });

    server.clock.setTime(instant);

    assert.deepEqual(await listLabels(store), expectedLabels);
  });
}

test('shows a promotion with storeCodes only in those stores', async () => {
  await createPromotion(server, { storeCodes: ['ROM01'] });

  assert.deepEqual(await listLabels(rome), ['Ripe avocado']);
  assert.deepEqual(await listLabels(milan), []);
  assert.deepEqual(await listLabels(), []);
});

test('adds the product of a UPC-A code to the promotion', async () => {
  await createProduct(server, { ean: '0036000291452', name: 'Avocado' });
  await createPromotion(server, { ean: '036000291452' });

  const response = await server.guest.get('/promotions');

  assert.equal(response.json().items[0].productName, 'Avocado');
});

test('answers 404 for an unknown storeId', async () => {
  const response = await server.guest.get(`/promotions?storeId=${randomUUID()}`);

  assert.equal(response.json().code, 'STORE_NOT_FOUND');
});

test('keeps the id when a promotion is replaced', async () => {
  const original = await createPromotion(server, { promotionCode: 'AVO' });

  const replacement = await createPromotion(server, { promotionCode: 'AVO', price: '0.8' });

  assert.deepEqual(replacement, { ...original, price: '0.80' });
});

test('stores tags in the form of taste preferences', async () => {
  await createPromotion(server, { promotionCode: 'AVO', tags: ['Gluten Free', 'gluten-free'] });

  const response = await server.admin.get('/admin/promotions/AVO');

  assert.deepEqual(response.json().tags, ['gluten-free']);
});

test('hides a withdrawn promotion', async () => {
  await createPromotion(server, { promotionCode: 'AVO' });

  await server.admin.delete('/admin/promotions/AVO');

  assert.deepEqual(await listLabels(rome), []);
});

test('restores a withdrawn promotion that is published again', async () => {
  await createPromotion(server, { promotionCode: 'AVO' });
  await server.admin.delete('/admin/promotions/AVO');

  await createPromotion(server, { promotionCode: 'AVO' });

  assert.deepEqual(await listLabels(rome), ['Ripe avocado']);
});

test('purges only the promotions that ended more than 90 days ago', async () => {
  const validFrom = '2026-10-01';
  await createPromotion(server, { promotionCode: 'DAY-91', validFrom, validTo: '2026-10-12' });
  await createPromotion(server, { promotionCode: 'DAY-90', validFrom, validTo: '2026-10-13' });

  await server.runJob('purgePromotions');

  const { items } = (await server.admin.get('/admin/promotions')).json();
  assert.deepEqual(
    items.map((promotion) => promotion.promotionCode),
    ['DAY-90'],
  );
});

for (const [fields, expectedMessage] of [
  [{ wasPrice: '0.99' }, 'wasPrice must be greater than price 0.99, received "0.99"'],
  [
    { validTo: '2027-01-10' },
    'validTo must not be before validFrom 2027-01-11, received "2027-01-10"',
  ],
  [{ ean: '96385074' }, 'ean must be the EAN of a published product, received "96385074"'],
  [
    { storeCodes: ['ROM01', 'X'] },
    'storeCodes must have only codes of published stores, received "X"',
  ],
  [{ storeCodes: [] }, 'storeCodes must NOT have fewer than 1 items, received []'],
]) {
  test(`rejects a promotion with ${JSON.stringify(fields)}`, async () => {
    const response = await putPromotion(server, fields);

    assert.equal(response.statusCode, 400);
    assert.equal(response.json().message, expectedMessage);
  });
}

test('reads null in an optional field as omitted', async () => {
  const original = await createPromotion(server, { promotionCode: 'AVO' });
  const nullFields = { wasPrice: null, ean: null, storeCodes: null, tags: null };

  const replacement = await createPromotion(server, { promotionCode: 'AVO', ...nullFields });

  assert.deepEqual(replacement, original);
});
