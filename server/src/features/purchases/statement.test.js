import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProduct, createStore } from '../../../testing/factories.js';
import { createCardholder, createPurchase, refundPurchase } from '../../../testing/loyalty.js';
import { startTestServer } from '../../../testing/testServer.js';
import { listRecentPurchaseEans } from './queries.js';

const server = await startTestServer();
const { storeCode } = await createStore(server, { timezone: 'Europe/Rome' });

async function createHistory(receipts) {
  const user = await createCardholder(server);
  const { cardNumber } = user;
  const purchases = await Promise.all(
    receipts.map((fields) => createPurchase(server, { storeCode, cardNumber, ...fields })),
  );
  return { user, purchases };
}

test("lists purchases newest first, on the store's clock", async () => {
  const { user } = await createHistory([
    { at: '2026-07-01T08:15:00Z' },
    { at: '2026-12-31T23:30:00Z' },
  ]);

  const { items } = (await user.get('/purchases')).json();

  const times = items.map(({ storeDate, storeTime }) => `${storeDate} ${storeTime}`);
  assert.deepEqual(times, ['2027-01-01 00:30', '2026-07-01 10:15']);
});

test('pages through purchases of the same instant without gaps', async () => {
  const { user } = await createHistory(Array(35).fill({}));

  const firstPage = (await user.get('/purchases')).json();
  const secondPage = (await user.get(`/purchases?cursor=${firstPage.nextCursor}`)).json();

  assert.equal(secondPage.items.length, 5);
  assert.equal(new Set([...firstPage.items, ...secondPage.items].map(({ id }) => id)).size, 35);
});

test('returns the lines as sent, with a weight, an unknown ean and a voucher', async () => {
  const lines = [
    { desc: 'Bananas', total: '1.20', ean: '4011', qty: 0.755, discount: '0.30' },
    { desc: 'Voucher', total: '-1.00' },
  ];
  const { user, purchases } = await createHistory([{ amount: '0.20', lines }]);

  const response = await user.get(`/purchases/${purchases[0].id}`);

  assert.deepEqual(response.json().lines, lines);
});

test("hides another user's receipt", async () => {
  const { purchases } = await createHistory([{}]);
  const otherUser = await createCardholder(server);

  const response = await otherUser.get(`/purchases/${purchases[0].id}`);

  assert.equal(response.statusCode, 404);
});

test('limits the recent purchases to 7 days', async () => {
  const { user } = await createHistory([
    { receiptId: 'recent', at: '2027-01-04T10:00:00Z' },
    { receiptId: 'old', at: '2027-01-04T09:59:59Z' },
  ]);

  const { items } = (await user.get('/purchases/recent')).json();

  const receiptIds = items.map((purchase) => purchase.receiptId);
  assert.deepEqual(receiptIds, ['recent']);
});

test('names the catalogue product of a line with a UPC-A code', async () => {
  await createProduct(server, { ean: '0036000291452', name: 'Tissues' });
  const lines = [{ desc: 'TISS', total: '10.00', ean: '036000291452' }];
  const { user } = await createHistory([{ lines }]);

  const { items } = (await user.get('/purchases/recent')).json();

  assert.equal(items[0].lines[0].productName, 'Tissues');
});

test('lists the EANs of the newest purchaseLimit purchases', async () => {
  const { user } = await createHistory([
    { at: '2027-01-01T10:00:00Z', lines: [{ desc: 'Tea', total: '10.00', ean: '96385074' }] },
    { at: '2027-01-02T10:00:00Z', lines: [{ desc: 'Milk', total: '10.00', ean: '55123457' }] },
  ]);

  const purchases = await listRecentPurchaseEans(server.db, { userId: user.id, purchaseLimit: 1 });

  assert.deepEqual(purchases, [{ at: new Date('2027-01-02T10:00:00Z'), eans: ['55123457'] }]);
});

test("sums the last 12 months on the store's clock", async () => {
  const { user } = await createHistory([
    { at: '2026-01-31T22:59:00Z', amount: '1.00' },
    { at: '2026-01-31T23:00:00Z', amount: '20.00' },
    { at: '2027-01-10T10:00:00Z', amount: '300.00' },
  ]);

  const response = await user.get('/purchases/summary');

  assert.equal(response.json().amount, '320.00');
});

test('includes the months without purchases', async () => {
  const { user } = await createHistory([]);

  const { months } = (await user.get('/purchases/summary')).json();

  assert.equal(months.length, 12);
  assert.deepEqual(months[0], { month: '2026-02', amount: '0.00', discount: '0.00' });
});

test('includes a month that has begun at the store but not in UTC', async () => {
  server.clock.setTime('2027-01-31T23:30:00Z');
  const { user } = await createHistory([{}]);

  const { months } = (await user.get('/purchases/summary')).json();

  assert.deepEqual(months.at(-1), { month: '2027-02', amount: '10.00', discount: '0.00' });
});

test('reduces spending and discounts by the refunded share', async () => {
  const lines = [{ desc: 'Wine', total: '10.00', discount: '4.00' }];
  const { user, purchases } = await createHistory([{ lines }]);
  await refundPurchase(server.pos, purchases[0], { amount: '2.50' });

  const { months } = (await user.get('/purchases/summary')).json();

  assert.deepEqual(months.at(-1), { month: '2027-01', amount: '7.50', discount: '3.00' });
});
