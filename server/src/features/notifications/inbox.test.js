import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { createUser, readSuccessBody } from '../../../testing/factories.js';
import {
  notifyUser,
  readInbox,
  readInboxBodies,
  setPreferences,
} from '../../../testing/notifications.js';
import { startTestServer } from '../../../testing/testServer.js';
import { listPushTokens } from './preferenceQueries.js';

const server = await startTestServer();

test('offers and store news are off by default', async () => {
  const user = await createUser(server);

  const preferences = await readSuccessBody(user.get('/me/notification-preferences'));

  assert.deepEqual(preferences, { offers: false, storeNews: false, lists: true, orders: true });
});

test('keeps the toggles that a request omits', async () => {
  const user = await createUser(server);
  await setPreferences(user, { offers: true });

  const preferences = await setPreferences(user, { lists: false });

  assert.deepEqual(preferences, { offers: true, storeNews: false, lists: false, orders: true });
});

test('drops a notification whose toggle is off', async () => {
  const user = await createUser(server);
  await setPreferences(user, { orders: false });

  await notifyUser(server, user, { kind: 'orders' });

  assert.deepEqual(await readInboxBodies(user), []);
});

test('stores a booking notification when every toggle is off', async () => {
  const user = await createUser(server);
  await setPreferences(user, { lists: false, orders: false });

  await notifyUser(server, user, { kind: 'bookings', body: 'Cancelled' });

  assert.deepEqual(await readInboxBodies(user), ['Cancelled']);
});

test('stores one notification per deduplicationKey', async () => {
  const user = await createUser(server);

  await notifyUser(server, user, { deduplicationKey: 'order:1', body: 'First' });
  await notifyUser(server, user, { deduplicationKey: 'order:1', body: 'Second' });

  assert.deepEqual(await readInboxBodies(user), ['First']);
});

test("signals a new notification on the user's socket", async () => {
  const user = await createUser(server);
  const event = once(await server.connectSocket(user.token), 'inbox:changed');

  await notifyUser(server, user);

  assert.deepEqual(await event, [{}]);
});

test('pages notifications of the same instant without repeats', async () => {
  const user = await createUser(server);
  await Promise.all(Array.from({ length: 35 }, () => notifyUser(server, user)));

  const firstPage = await readInbox(user);
  const secondPage = await readSuccessBody(
    user.get(`/notifications?cursor=${firstPage.nextCursor}`),
  );

  const ids = [...firstPage.items, ...secondPage.items].map(({ id }) => id);
  assert.deepEqual([ids.length, new Set(ids).size], [35, 35]);
});

test('marking one notification as read lowers unreadCount', async () => {
  const user = await createUser(server);
  await Promise.all([notifyUser(server, user), notifyUser(server, user)]);
  const { items } = await readInbox(user);

  await user.post(`/notifications/${items[0].id}/read`);

  assert.equal((await readInbox(user)).unreadCount, 1);
});

test("answers 404 for another user's notification", async () => {
  const [owner, otherUser] = [await createUser(server), await createUser(server)];
  await notifyUser(server, owner);
  const { items } = await readInbox(owner);

  const response = await otherUser.post(`/notifications/${items[0].id}/read`);

  assert.equal(response.statusCode, 404);
});

test('marking all as read leaves a later notification unread', async () => {
  const user = await createUser(server);
  await notifyUser(server, user);
  server.clock.advanceTime({ seconds: 1 });
  await notifyUser(server, user);

  await user.post('/notifications/read', { until: '2027-01-11T10:00:00.000Z' });

  const { items } = await readInbox(user);
  assert.deepEqual(
    items.map(({ isRead }) => isRead),
    [false, true],
  );
});

test('sign-out removes only the push token of that session', async () => {
  const phone = await createUser(server);
  const tablet = await createUser(server, { email: phone.email });
  await phone.put('/me/push-token', { pushToken: 'phone' });
  await tablet.put('/me/push-token', { pushToken: 'tablet' });

  await phone.delete('/auth/sessions/current');

  assert.deepEqual(await listPushTokens(server.db, phone.id), ['tablet']);
});

test('purgeNotifications deletes what is older than 60 days', async () => {
  const user = await createUser(server);
  await notifyUser(server, user, { body: 'Old' });
  server.clock.advanceTime({ days: 2 });
  await notifyUser(server, user, { body: 'Recent' });
  server.clock.advanceTime({ days: 59 });

  await server.runJob('purgeNotifications');

  assert.deepEqual(await readInboxBodies(user), ['Recent']);
});
