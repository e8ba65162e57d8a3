import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createStore } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/testServer.js';
import { createApiKey } from './service.js';

const server = await startTestServer();

async function runScript(fileName, args) {
  const scriptPath = fileURLToPath(new URL(`../../../scripts/${fileName}`, import.meta.url));
  const env = { ...process.env, DATABASE_URL: server.context.config.DATABASE_URL };
  const { stdout } = await promisify(execFile)(process.execPath, [scriptPath, ...args], { env });
  return stdout.trim();
}

test('api-key:create prints a working key as its last line', async () => {
  const output = await runScript('createApiKey.js', ['--role', 'admin', '--name', 'office']);

  const response = await server.createClient(output.split('\n').at(-1)).get('/admin/images');
  assert.equal(response.statusCode, 200);
});

test('api-key:create rejects an unknown store', async () => {
  const result = runScript('createApiKey.js', ['--role', 'pos', '--name', 'a', '--store', 'X9']);

  await assert.rejects(result, /store must be an existing storeCode, received "X9"/);
});

test('api-key:revoke invalidates the key', async () => {
  const { id, key } = await createApiKey(server.db, { role: 'admin', name: 'office' });

  await runScript('revokeApiKey.js', ['--id', id]);

  assert.equal((await server.createClient(key).get('/admin/images')).statusCode, 401);
});

test('a store key cannot write to another store', async () => {
  const [ownStore, otherStore] = await Promise.all([createStore(server), createStore(server)]);
  const storeAdmin = await server.createKeyClient('admin', ownStore.storeCode);

  const response = await storeAdmin.put(`/admin/stores/${otherStore.storeCode}`, otherStore);

  assert.equal(response.json().code, 'WRONG_STORE');
});

test('a store key cannot call a chain-wide admin route', async () => {
  const store = await createStore(server);
  const storeAdmin = await server.createKeyClient('admin', store.storeCode);

  const response = await storeAdmin.get('/admin/images');

  assert.equal(response.statusCode, 403);
});

test('refuses a store for a role whose routes ignore it', async () => {
  const { storeCode } = await createStore(server);

  await assert.rejects(server.createKeyClient('ordering', storeCode), {
    message: 'store requires role admin or pos, received ordering',
  });
});
