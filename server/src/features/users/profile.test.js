import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createStore, createUser } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

test('keeps the fields that the request omits', async () => {
  const store = await createStore(server);
  const user = await createUser(server, { favouriteStoreId: store.id });

  const response = await user.patch('/me', { displayName: 'Marco' });

  assert.equal(response.json().favouriteStoreId, store.id);
});

test('clears the favourite store for a favouriteStoreId of null', async () => {
  const store = await createStore(server);
  const user = await createUser(server, { favouriteStoreId: store.id });

  const response = await user.patch('/me', { favouriteStoreId: null });

  assert.equal(response.json().favouriteStoreId, null);
});

test('rejects an unknown favouriteStoreId', async () => {
  const user = await createUser(server);

  const response = await user.patch('/me', { favouriteStoreId: randomUUID() });

  assert.equal(response.json().code, 'STORE_NOT_FOUND');
});

test('normalises tastePrefs', async () => {
  const user = await createUser(server);

  const response = await user.patch('/me', { tastePrefs: ['Gluten free', 'gluten-free'] });

  assert.deepEqual(response.json().tastePrefs, ['gluten-free']);
});

test('names the parameter and value of an invalid field instead of coercing it', async () => {
  const user = await createUser(server);

  const response = await user.patch('/me', { tutorialDone: null });

  assert.deepEqual(response.json().details, {
    parameter: 'tutorialDone',
    reason: 'must be boolean, received null',
  });
});
