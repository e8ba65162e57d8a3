import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { createUser } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

test('expires a session that is idle for 90 days', async () => {
  const user = await createUser(server);
  server.clock.advanceTime({ days: 90 });

  const response = await user.get('/me');

  assert.equal(response.statusCode, 401);
});

test('renews a session on use', async () => {
  const user = await createUser(server);
  server.clock.advanceTime({ days: 89 });
  await user.get('/me');
  server.clock.advanceTime({ days: 89 });

  const response = await user.get('/me');

  assert.equal(response.statusCode, 200);
});

test('sign-out revokes the session token', async () => {
  const user = await createUser(server);

  await user.delete('/auth/sessions/current');

  assert.equal((await user.get('/me')).statusCode, 401);
});

test('sign-out disconnects the socket of the session', async () => {
  const user = await createUser(server);
  const disconnection = once(await server.connectSocket(user.token), 'disconnect');

  await user.delete('/auth/sessions/current');

  const [reason] = await disconnection;
  assert.equal(reason, 'io server disconnect');
});

test('rejects a socket with an unknown token', async () => {
  await assert.rejects(server.connectSocket('unknown'), /UNAUTHENTICATED/);
});

test('purgeSignInData deletes expired sessions', async () => {
  const user = await createUser(server);
  server.clock.advanceTime({ days: 90 });

  await server.runJob('purgeSignInData');

  assert.deepEqual(await server.db.query('SELECT FROM sessions WHERE user_id = $1', [user.id]), []);
});
