import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createStore } from '../../../testing/factories.js';
import { buildFlyerPage, createFlyer, createPromotion, putFlyer } from '../../../testing/offers.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();
const rome = await createStore(server, { storeCode: 'ROM01' });
const milan = await createStore(server, { storeCode: 'MIL01' });

beforeEach(() => server.db.query('DELETE FROM flyers'));

async function getAtStore(path, store) {
  const response = await server.guest.get(store ? `${path}?storeId=${store.id}` : path);
  return response.json();
}

async function listTitles(store) {
  const { items } = await getAtStore('/flyers', store);
  return items.map((flyer) => flyer.title);
}

for (const [title, instant, expectedTitles] of [
  [
    "lists a flyer until the end of validTo by the store's date",
    '2027-01-17T22:59:59Z',
    ['Fresh picks'],
  ],
  ['hides a flyer after validTo', '2027-01-17T23:00:00Z', []],
]) {
  test(title, async () => {
    await createFlyer(server, { validTo: '2027-01-17' });

    server.clock.setTime(instant);

    assert.deepEqual(await listTitles(rome), expectedTitles);
  });
}

test('lists a flyer with storeCodes only in those stores', async () => {
  await createFlyer(server, { flyerCode: 'A', title: 'Everywhere' });
  await createFlyer(server, { flyerCode: 'B', title: 'Rome only', storeCodes: ['ROM01'] });

  assert.deepEqual(await listTitles(rome), ['Everywhere', 'Rome only']);
  assert.deepEqual(await listTitles(milan), ['Everywhere']);
  assert.deepEqual(await listTitles(), ['Everywhere']);
});

test('uses the first page as the default cover', async () => {
  await createFlyer(server);

  const { items } = await getAtStore('/flyers', rome);

  assert.equal(items[0].coverImageUrl, 'https://images.bilberry.example/page.webp');
});

test('returns each hotspot with the id of its promotion', async () => {
  const promotion = await createPromotion(server);
  const { id } = await createFlyer(server, { pages: [buildFlyerPage([promotion])] });

  const { pages } = await getAtStore(`/flyers/${id}`, rome);

  assert.deepEqual(pages[0].hotspots, [{ x: 0, y: 0, w: 0.5, h: 0.25, promotionId: promotion.id }]);
});

for (const [description, fields] of [
  ['before its validFrom', { validFrom: '2027-01-12' }],
  ['after its validTo', { validFrom: '2027-01-01', validTo: '2027-01-10' }],
  ['of another store', { storeCodes: ['MIL01'] }],
]) {
  test(`leaves a promotion ${description} out of a flyer`, async () => {
    const promotion = await createPromotion(server, fields);
    const { id } = await createFlyer(server, { pages: [buildFlyerPage([promotion])] });

    const flyer = await getAtStore(`/flyers/${id}`, rome);

    assert.deepEqual(flyer.promotions, []);
    assert.deepEqual(flyer.pages[0].hotspots, []);
  });
}

test('leaves a future promotion out of lowestPrice', async () => {
  const current = await createPromotion(server, { price: '2.00' });
  const future = await createPromotion(server, { price: '1.00', validFrom: '2027-01-12' });
  await createFlyer(server, { pages: [buildFlyerPage([current, future])] });

  const { items } = await getAtStore('/flyers', rome);

  assert.equal(items[0].lowestPrice, '2.00');
});

test("returns the promotions common to all of a flyer's stores without a storeId", async () => {
  const storeCodes = ['ROM01', 'MIL01'];
  const common = await createPromotion(server, { label: 'Both stores', storeCodes });
  const local = await createPromotion(server, { storeCodes: ['ROM01'] });
  const pages = [buildFlyerPage([common, local])];
  const { id } = await createFlyer(server, { storeCodes, pages });

  const { promotions } = await getAtStore(`/flyers/${id}`);

  assert.deepEqual(
    promotions.map((promotion) => promotion.label),
    ['Both stores'],
  );
});

for (const [description, fields] of [
  ['before its validFrom', { validFrom: '2027-01-12' }],
  ['of another store', { storeCodes: ['MIL01'] }],
]) {
  test(`answers 404 for a flyer ${description}`, async () => {
    const { id } = await createFlyer(server, fields);

    assert.equal((await getAtStore(`/flyers/${id}`, rome)).code, 'FLYER_NOT_FOUND');
  });
}

test('hides a withdrawn flyer from shoppers', async () => {
  const { id } = await createFlyer(server, { flyerCode: 'FRESH' });

  await server.admin.delete('/admin/flyers/FRESH');

  assert.deepEqual(await listTitles(rome), []);
  assert.equal((await getAtStore(`/flyers/${id}`, rome)).code, 'FLYER_NOT_FOUND');
});

test('lists a future flyer for the back office', async () => {
  const flyer = await createFlyer(server, { validFrom: '2027-01-12' });

  const response = await server.admin.get('/admin/flyers');

  assert.deepEqual(response.json().items, [flyer]);
});

test('accepts a flyer in the form in which the back office reads it', async () => {
  const pages = [buildFlyerPage([await createPromotion(server)])];
  await createFlyer(server, { flyerCode: 'FRESH', pages });
  const flyer = (await server.admin.get('/admin/flyers/FRESH')).json();

  assert.deepEqual(await createFlyer(server, flyer), flyer);
});

test('names the hotspot with an unknown promotionCode', async () => {
  const pages = [buildFlyerPage(), buildFlyerPage([{ promotionCode: 'X' }])];

  const response = await putFlyer(server, { pages });

  assert.equal(
    response.json().message,
    'pages.1.hotspots.0.promotionCode must be the code of a published promotion, received "X"',
  );
});

test('rejects a hotspot that extends beyond its page', async () => {
  const page = buildFlyerPage([await createPromotion(server)], { x: 0.8, y: 0, w: 0.5, h: 1 });

  const response = await putFlyer(server, { pages: [page] });

  assert.equal(response.json().details.parameter, 'pages.0.hotspots.0');
});
