import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore } from '../../../testing/factories.js';
import {
  createSubscriber,
  readInboxBodies,
  runNotificationJobs,
} from '../../../testing/notifications.js';
import { createFlyer } from '../../../testing/offers.js';
import { createQueueBooking, createQueueStore, listQueueBookings } from '../../../testing/queue.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

function replaceStore(store, changes) {
  return server.admin.put(`/admin/stores/${store.storeCode}`, { ...store, ...changes });
}

function buildMondayHours(...ranges) {
  return { openingHours: ranges.map(([opens, closes]) => ({ weekday: 1, opens, closes })) };
}

test('reads a store with its current flyers', async () => {
  const store = await createStore(server);
  await createFlyer(server, { title: 'Fresh picks', storeCodes: [store.storeCode] });

  const response = await server.guest.get(`/stores/${store.id}`);

  assert.deepEqual(
    response.json().flyers.map(({ title }) => title),
    ['Fresh picks'],
  );
});

for (const [description, changes, expectedMessage] of [
  ['an unknown time zone', { timezone: 'Europe/Atlantis' }, /IANA time zone/],
  ['a time zone abbreviation', { timezone: 'BST' }, /IANA time zone/],
  ['an interval without length', buildMondayHours(['08:00', '08:00']), /same time/],
  [
    'overlapping intervals',
    buildMondayHours(['12:00', '18:00'], ['08:00', '13:00']),
    /overlapping/,
  ],
  [
    'an interval inside an overnight one',
    buildMondayHours(['19:00', '02:00'], ['20:00', '21:00']),
    /overlapping/,
  ],
  [
    'a special day without closes',
    { specialDays: [{ date: '2027-12-24', opens: '08:00' }] },
    /both opens and closes/,
  ],
  [
    'a closed special day with hours',
    { specialDays: [{ date: '2027-12-24', closed: true, opens: '08:00', closes: '14:00' }] },
    /without hours/,
  ],
]) {
  test(`rejects ${description}`, async () => {
    const response = await replaceStore(await createStore(server), changes);

    assert.equal(response.statusCode, 400);
    assert.match(response.json().message, expectedMessage);
  });
}

test('keeps the queue settings when a store is replaced', async () => {
  const store = await createQueueStore(server);

  const response = await replaceStore(store, { queueActive: false });

  assert.equal(response.json().queueActive, true);
});

test('publishes the category order without repeats', async () => {
  const store = await createStore(server);
  const categories = ['Fruit', ' Bakery ', 'Fruit'];

  await server.admin.put(`/admin/stores/${store.storeCode}/category-order`, { categories });

  const response = await server.guest.get(`/stores/${store.id}`);
  assert.deepEqual(response.json().categoryOrder, ['Fruit', 'Bakery']);
});

test('returns 404 for the category order of an unknown store', async () => {
  const response = await server.admin.put('/admin/stores/NONE/category-order', { categories: [] });

  assert.equal(response.statusCode, 404);
});

test('hides a withdrawn store from shoppers', async () => {
  const store = await createStore(server);

  await server.admin.delete(`/admin/stores/${store.storeCode}`);

  assert.equal((await server.guest.get(`/stores/${store.id}`)).statusCode, 404);
});

test('lists a withdrawn store for the back office', async () => {
  const store = await createStore(server);
  await server.admin.delete(`/admin/stores/${store.storeCode}`);

  const { items } = (await server.admin.get('/admin/stores')).json();

  assert.equal(items.find(({ id }) => id === store.id).isWithdrawn, true);
});

test('cancels the bookings of a withdrawn store', async () => {
  const { store, user } = await createQueueBooking(server);

  await server.admin.delete(`/admin/stores/${store.storeCode}`);

  assert.equal((await listQueueBookings(user))[0].status, 'cancelled');
});

test('cancels the bookings of a day that becomes closed', async () => {
  const { store, user } = await createQueueBooking(server);

  await replaceStore(store, { specialDays: [{ date: '2027-01-11', closed: true }] });

  assert.equal((await listQueueBookings(user))[0].status, 'cancelled');
});

test('announces a new special day to the users whose favourite the store is', async () => {
  const store = await createStore(server);
  const user = await createSubscriber(server, { store, kind: 'storeNews' });

  await replaceStore(store, { specialDays: [{ date: '2027-01-12', closed: true }] });
  await runNotificationJobs(server);

  assert.deepEqual(await readInboxBodies(user), ['12 January (closed).']);
});

test('accepts times with seconds, as an SQL export writes them', async () => {
  const store = await createStore(server, buildMondayHours(['08:00:00', '24:00:00']));

  assert.deepEqual(store.openingHours, [{ weekday: 1, opens: '08:00', closes: '24:00' }]);
});

test('accepts a closed special day with null times', async () => {
  const specialDays = [{ date: '2027-12-25', opens: null, closes: null, closed: true }];

  const store = await createStore(server, { specialDays });

  assert.deepEqual(store.specialDays, [{ date: '2027-12-25', closed: true }]);
});
