import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { appendCheckDigit } from '@bilberry/domain';
import { postCsv } from '../../../testing/csv.js';
import { createProduct } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

beforeEach(() => server.db.query('DELETE FROM products'));

function importProducts(lines) {
  return postCsv(server, '/admin/products/import', lines);
}

async function readProduct(ean) {
  return (await server.guest.get(`/products?ean=${ean}`)).json();
}

test('reads a product by the UPC-A form of its EAN', async () => {
  const { id } = await createProduct(server, { ean: '0050000463916', name: 'Coffee creamer' });

  assert.deepEqual(await readProduct('050000463916'), {
    id,
    ean: '0050000463916',
    name: 'Coffee creamer',
    brand: 'Bilberry',
    category: null,
    imageUrl: null,
  });
});

test('returns 404 for an unknown EAN', async () => {
  const response = await server.guest.get('/products?ean=96385074');

  assert.equal(response.statusCode, 404);
});

test('requires q or ean', async () => {
  const response = await server.guest.get('/products');

  assert.equal(response.statusCode, 400);
});

test('refuses to publish an EAN with a wrong check digit', async () => {
  const response = await server.admin.put('/admin/products/96385075', { name: 'Tea' });

  assert.equal(response.json().message, 'ean must end in a valid check digit, received "96385075"');
});

test('hides a withdrawn product from shoppers', async () => {
  const { ean } = await createProduct(server);

  await server.admin.delete(`/admin/products/${ean}`);

  assert.equal((await readProduct(ean)).code, 'PRODUCT_NOT_FOUND');
});

test('shows a withdrawn product to the back office', async () => {
  const { ean } = await createProduct(server);
  await server.admin.delete(`/admin/products/${ean}`);

  const response = await server.admin.get(`/admin/products/${ean}`);

  assert.equal(response.json().isWithdrawn, true);
});

test('restores a withdrawn product with its id when it is published again', async () => {
  const { id, ean } = await createProduct(server);
  await server.admin.delete(`/admin/products/${ean}`);

  await createProduct(server, { ean });

  assert.equal((await readProduct(ean)).id, id);
});

test('lists the products in pages', async () => {
  const rows = Array.from(
    { length: 501 },
    (_, index) => `${appendCheckDigit(`${1e6 + index}`)},Tea ${index}`,
  );
  await importProducts(['ean,name', ...rows]);
  const { nextCursor } = (await server.admin.get('/admin/products')).json();

  const response = await server.admin.get(`/admin/products?cursor=${nextCursor}`);

  assert.deepEqual(
    response.json().items.map(({ name }) => name),
    ['Tea 500'],
  );
});

test('keeps a brand searchable when an import leaves its column out', async () => {
  const { ean } = await createProduct(server, { brand: 'Clover Hill' });

  await importProducts(['ean,name', `${ean},Butter`]);

  const response = await server.guest.get('/products?q=clover butter');
  assert.equal(response.json().items[0].brand, 'Clover Hill');
});

test('clears a category when an import has an empty cell for it', async () => {
  const { ean } = await createProduct(server, { category: 'Dairy' });

  await importProducts(['ean,name,category', `${ean},Butter,`]);

  assert.equal((await readProduct(ean)).category, null);
});

test('indexes a name that is one word of 300 multi-byte characters', async () => {
  const response = await server.admin.put('/admin/products/96385074', { name: '𠮷'.repeat(300) });

  assert.equal(response.statusCode, 200);
});
