import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProduct, readSuccessBody } from '../../testing/factories.js';
import { startTestServer } from '../../testing/testServer.js';
import { loadCachedValue } from './catalogueCache.js';

const server = await startTestServer();
const { db } = server;

async function searchNames(query) {
  const { items } = await readSuccessBody(server.guest.get(`/products?q=${query}`));
  return items.map(({ name }) => name);
}

test('reuses a value while the catalogue is unchanged', async () => {
  await loadCachedValue(db, 'unchanged', () => 'old');

  assert.equal(await loadCachedValue(db, 'unchanged', () => 'new'), 'old');
});

for (const tableName of ['stores', 'products', 'promotions', 'flyers']) {
  test(`loads a value again after a write to ${tableName}`, async () => {
    await loadCachedValue(db, tableName, () => 'old');

    await db.query(`UPDATE ${tableName} SET is_withdrawn = true`);

    assert.equal(await loadCachedValue(db, tableName, () => 'new'), 'new');
  });
}

test('discards a value that was loaded while a write was uncommitted', async () => {
  await db.runTransaction(async (transaction) => {
    await transaction.query('UPDATE products SET is_withdrawn = true');
    await loadCachedValue(db, 'uncommitted', () => 'old');
  });

  assert.equal(await loadCachedValue(db, 'uncommitted', () => 'new'), 'new');
});

test('notices both of two overlapping writes, which do not block each other', async () => {
  await loadCachedValue(db, 'overlap', () => 'old');

  const valueAfterFirstCommit = await db.runTransaction(async (transaction) => {
    await transaction.query('UPDATE products SET is_withdrawn = true');
    await db.query('UPDATE flyers SET is_withdrawn = true');
    return loadCachedValue(db, 'overlap', () => 'first');
  });
  const valueAfterSecondCommit = await loadCachedValue(db, 'overlap', () => 'second');

  assert.deepEqual([valueAfterFirstCommit, valueAfterSecondCommit], ['first', 'second']);
});

test('a repeated search finds a product that was published in between', async () => {
  await searchNames('kefir');

  await createProduct(server, { name: 'Kefir' });

  assert.deepEqual(await searchNames('kefir'), ['Kefir']);
});
