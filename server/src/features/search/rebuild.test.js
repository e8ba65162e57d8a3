import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProduct, createStore, readSuccessBody } from '../../../testing/factories.js';
import { createPublishedRecipe } from '../../../testing/recipes.js';
import { startTestServer } from '../../../testing/testServer.js';
import { rebuildSearchData } from './rebuildService.js';

const server = await startTestServer();

async function searchIds(url) {
  const { items } = await readSuccessBody(server.guest.get(url));
  return items.map(({ id }) => id);
}

test("replaces a store's stale search words", async () => {
  const store = await createStore(server, { city: 'Cork' });
  await server.db.query("UPDATE stores SET search_words = 'stale'");

  await rebuildSearchData(server.db);

  assert.deepEqual(await searchIds('/stores?city=cork'), [store.id]);
});

test("replaces a product's stale search keys", async () => {
  const product = await createProduct(server, { name: 'Tea' });
  await server.db.query("UPDATE products SET search_keys = 'stale'");

  await rebuildSearchData(server.db);

  assert.deepEqual(await searchIds('/products?q=tea'), [product.id]);
});

test("replaces a recipe's stale search document", async () => {
  const recipe = await createPublishedRecipe(server);
  await server.db.query('UPDATE recipe_search_documents SET document = NULL');

  await rebuildSearchData(server.db);

  assert.deepEqual(await searchIds('/recipes?q=omelette'), [recipe.id]);
});

test('leaves a withdrawn product withdrawn', async () => {
  const { ean } = await createProduct(server, { name: 'Quince' });
  await server.admin.delete(`/admin/products/${ean}`);

  await rebuildSearchData(server.db);

  assert.deepEqual(await searchIds('/products?q=quince'), []);
});
