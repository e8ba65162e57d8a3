import assert from 'node:assert/strict';
import { test } from 'node:test';
import { subDays } from 'date-fns/subDays';
import { createProduct, createStore } from '../../../testing/factories.js';
import { createCardholder, createPurchase } from '../../../testing/loyalty.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();
const { storeCode } = await createStore(server);
const coffee = await createProduct(server, { name: 'Coffee' });
const tea = await createProduct(server, { name: 'Tea' });

function buyProducts({ cardNumber }, products, { daysAgo = 0 } = {}) {
  return createPurchase(server, {
    storeCode,
    cardNumber,
    at: subDays(server.clock.now(), daysAgo).toISOString(),
    amount: `${products.length}.00`,
    lines: products.map(({ name, ean }) => ({ desc: name, ean, total: '1.00' })),
  });
}

async function listSuggestedNames(user) {
  const response = await user.get('/products/suggestions');
  return response.json().items.map(({ name }) => name);
}

test('ranks a regular purchase above the latest one', async () => {
  const user = await createCardholder(server);
  for (const daysAgo of [14, 7]) await buyProducts(user, [coffee], { daysAgo });
  await buyProducts(user, [tea]);

  assert.deepEqual(await listSuggestedNames(user), ['Coffee', 'Tea']);
});

test('ranks a recent purchase above a habit that has stopped', async () => {
  const user = await createCardholder(server);
  for (const daysAgo of [200, 190, 180]) await buyProducts(user, [coffee], { daysAgo });
  await buyProducts(user, [tea]);

  assert.deepEqual(await listSuggestedNames(user), ['Tea', 'Coffee']);
});

test('counts a product once per receipt', async () => {
  const user = await createCardholder(server);
  await buyProducts(user, [coffee, coffee, coffee], { daysAgo: 1 });
  await buyProducts(user, [tea]);

  assert.deepEqual(await listSuggestedNames(user), ['Tea', 'Coffee']);
});

test('suggests at most 10 products', async () => {
  const user = await createCardholder(server);
  const products = await Promise.all(Array.from({ length: 11 }, () => createProduct(server)));
  await buyProducts(user, products);

  assert.equal((await listSuggestedNames(user)).length, 10);
});

test('leaves out lines that are not products on sale', async () => {
  const user = await createCardholder(server);
  const withdrawnProduct = await createProduct(server);
  await buyProducts(user, [
    withdrawnProduct,
    { name: 'Bag' },
    { name: 'Unknown', ean: '96385074' },
    tea,
  ]);

  await server.admin.delete(`/admin/products/${withdrawnProduct.ean}`);

  assert.deepEqual(await listSuggestedNames(user), ['Tea']);
});

test('suggests nothing while purchaseSuggestionsEnabled is off', async () => {
  const user = await createCardholder(server, { purchaseSuggestionsEnabled: false });
  await buyProducts(user, [tea]);

  assert.deepEqual(await listSuggestedNames(user), []);
});

test("suggests nothing from another user's purchases", async () => {
  await buyProducts(await createCardholder(server), [tea]);

  assert.deepEqual(await listSuggestedNames(await createCardholder(server)), []);
});
