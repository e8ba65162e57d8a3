import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { createStore, createUser, readSuccessBody } from '../../../testing/factories.js';
import { createSubscriber, readInboxBodies } from '../../../testing/notifications.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();
const BODY = 'Our bakery opens on Saturday.';

/** Returns a new store, one of its subscribers and the request for an announcement to that store. */
async function prepareAnnouncement() {
  const store = await createStore(server);
  const user = await createSubscriber(server, { store, kind: 'storeNews' });
  const request = { id: randomUUID(), title: 'Bakery', body: BODY, storeCodes: [store.storeCode] };
  return { store, user, request, url: `/admin/announcements/${request.id}` };
}

async function sendAnnouncement(request) {
  const response = await server.admin.post('/admin/announcements', request);
  await server.runDueJobs();
  return response;
}

test('reaches only the subscribers of the named stores', async () => {
  const { store, user, request } = await prepareAnnouncement();
  const { user: otherSubscriber } = await prepareAnnouncement();
  const nonSubscriber = await createUser(server, { favouriteStoreId: store.id });

  await sendAnnouncement(request);

  const inboxes = await Promise.all([user, otherSubscriber, nonSubscriber].map(readInboxBodies));
  assert.deepEqual(inboxes, [[BODY], [], []]);
});

test('a chain-wide announcement reaches a subscriber without a favourite store', async () => {
  const user = await createSubscriber(server, { kind: 'storeNews' });

  await sendAnnouncement({ id: randomUUID(), title: 'Bakery', body: BODY });

  assert.deepEqual(await readInboxBodies(user), [BODY]);
});

test('a replay answers 200 with the current state', async () => {
  const { request } = await prepareAnnouncement();
  await sendAnnouncement(request);

  const response = await sendAnnouncement(request);

  assert.deepEqual([response.statusCode, response.json().recipientCount], [200, 1]);
});

test('rejects the same id with other content', async () => {
  const { request } = await prepareAnnouncement();
  await sendAnnouncement(request);

  const response = await sendAnnouncement({ ...request, title: 'Butcher' });

  assert.equal(response.json().code, 'IDEMPOTENCY_CONFLICT');
});

test('names an unknown store code', async () => {
  const { request } = await prepareAnnouncement();

  const response = await sendAnnouncement({ ...request, storeCodes: ['NOPE'] });

  assert.equal(
    response.json().message,
    'storeCodes must have only codes of published stores, received "NOPE"',
  );
});

test('a retried job sends nothing twice', async () => {
  const { user, request } = await prepareAnnouncement();
  await sendAnnouncement(request);

  await server.runJob('sendAnnouncement', { id: request.id });

  assert.deepEqual(await readInboxBodies(user), [BODY]);
});

test('a withdrawal removes the announcement from the inboxes', async () => {
  const { user, request, url } = await prepareAnnouncement();
  await sendAnnouncement(request);

  await server.admin.delete(url);
  await server.runDueJobs();

  assert.deepEqual(await readInboxBodies(user), []);
});

test('a withdrawal stops a delivery that has not started', async () => {
  const { request, url } = await prepareAnnouncement();
  await server.admin.post('/admin/announcements', request);

  await server.admin.delete(url);
  await server.runDueJobs();

  assert.equal((await readSuccessBody(server.admin.get(url))).recipientCount, 0);
});

test('lists the newest announcement first', async () => {
  const { request } = await prepareAnnouncement();
  await sendAnnouncement(request);
  server.clock.advanceTime({ days: 1 });
  await sendAnnouncement({ ...request, id: 'newest' });

  const { items } = await readSuccessBody(server.admin.get('/admin/announcements'));

  assert.equal(items[0].id, 'newest');
});

test('reaches more subscribers than one batch holds', async () => {
  const { store, request, url } = await prepareAnnouncement();
  await server.db.query(
    `WITH new_users AS (
       INSERT INTO users (email, favourite_store_id, created_at)
       SELECT number || '@batch.example', $1, now() FROM generate_series(1, 5000) AS number
       RETURNING id)
     INSERT INTO notification_preferences SELECT id, false, true, true, true FROM new_users`,
    [store.id],
  );

  await sendAnnouncement(request);

  assert.equal((await readSuccessBody(server.admin.get(url))).recipientCount, 5001);
});
