import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore, createUser } from '../../../testing/factories.js';
import {
  createSubscriber,
  readInbox,
  readInboxBodies,
  setPreferences,
} from '../../../testing/notifications.js';
import { createFlyer } from '../../../testing/offers.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();
const FLYER_BODY = 'At Bilberry Riverside until 17 January.';

async function createStoreWithSubscriber(storeFields) {
  const store = await createStore(server, storeFields);
  const user = await createSubscriber(server, { store, kind: 'storeNews' });
  return { store, user, storeCode: store.storeCode, storeCodes: [store.storeCode] };
}

/** Runs the scheduled job at `instant`, and the store jobs that are then due. */
async function runScheduleAt(instant) {
  server.clock.setTime(instant);
  await server.runJob('scheduleStoreNews');
  await server.runDueJobs();
}

test('links a new flyer for a subscriber of its store', async () => {
  const { store, user, storeCodes } = await createStoreWithSubscriber();

  const flyer = await createFlyer(server, { storeCodes });
  await server.runDueJobs();

  const [{ title, path }] = (await readInbox(user)).items;
  assert.equal(title, 'New flyer: Fresh picks');
  assert.equal(path, `/flyers/${flyer.id}?storeId=${store.id}`);
});

test('sends no flyer to a user who has not opted in', async () => {
  const store = await createStore(server);
  const user = await createUser(server, { favouriteStoreId: store.id });

  await createFlyer(server, { storeCodes: [store.storeCode] });
  await server.runDueJobs();

  assert.deepEqual(await readInboxBodies(user), []);
});

test("sends no flyer to another store's subscriber", async () => {
  const { user } = await createStoreWithSubscriber();
  const { storeCodes } = await createStoreWithSubscriber();

  await createFlyer(server, { storeCodes });
  await server.runDueJobs();

  assert.deepEqual(await readInboxBodies(user), []);
});

test('sends a republished flyer once', async () => {
  const { user, storeCodes } = await createStoreWithSubscriber();
  const { flyerCode } = await createFlyer(server, { storeCodes });
  await server.runDueJobs();

  await createFlyer(server, { flyerCode, storeCodes, title: 'Fresher picks' });
  await server.runDueJobs();

  assert.deepEqual(await readInboxBodies(user), [FLYER_BODY]);
});

test('holds a flyer until its validFrom', async () => {
  const { user, storeCodes } = await createStoreWithSubscriber();
  await createFlyer(server, { storeCodes, validFrom: '2027-01-15' });

  await runScheduleAt('2027-01-14T12:00:00Z');
  await runScheduleAt('2027-01-15T07:00:00Z');

  const [{ createdAt }] = (await readInbox(user)).items;
  assert.equal(createdAt, '2027-01-15T07:00:00.000Z');
});

test('reads the toggle when a held flyer is sent', async () => {
  const { user, storeCodes } = await createStoreWithSubscriber();
  await createFlyer(server, { storeCodes, validFrom: '2027-01-12' });
  await server.runDueJobs();

  await setPreferences(user, { storeNews: false });
  await runScheduleAt('2027-01-12T07:00:00Z');

  assert.deepEqual(await readInboxBodies(user), []);
});

test('gathers the upcoming special days into one message', async () => {
  const specialDays = [
    { date: '2027-01-25', opens: '08:00', closes: '14:00' },
    { date: '2027-01-26', closed: true },
  ];
  const { user } = await createStoreWithSubscriber({ specialDays });

  await server.runDueJobs();
  await runScheduleAt('2027-01-12T07:00:00Z');

  assert.deepEqual(await readInboxBodies(user), [
    '25 January (open 08:00–14:00) and 26 January (closed).',
  ]);
});

test('holds a special day until 14 days before it', async () => {
  const specialDays = [{ date: '2027-01-31', closed: true }];
  const { user } = await createStoreWithSubscriber({ specialDays });

  await runScheduleAt('2027-01-16T07:00:00Z');
  await runScheduleAt('2027-01-17T07:00:00Z');

  const [{ createdAt }] = (await readInbox(user)).items;
  assert.equal(createdAt, '2027-01-17T07:00:00.000Z');
});

test('sends a special day again only if its hours change', async () => {
  const closedDay = { date: '2027-01-13', closed: true };
  const shortDay = { date: '2027-01-14', opens: '08:00', closes: '14:00' };
  const { user, storeCode } = await createStoreWithSubscriber({
    specialDays: [closedDay, shortDay],
  });
  await server.runDueJobs();

  await createStore(server, {
    storeCode,
    specialDays: [closedDay, { ...shortDay, closes: '12:00' }],
  });
  server.clock.advanceTime({ minutes: 1 });
  await server.runDueJobs();

  assert.equal((await readInboxBodies(user))[0], '14 January (open 08:00–12:00).');
});

test('corrects a special day that is cancelled after it was sent', async () => {
  const specialDays = [{ date: '2027-01-13', closed: true }];
  const { user, storeCode } = await createStoreWithSubscriber({ specialDays });
  await server.runDueJobs();

  await createStore(server, { storeCode, specialDays: [] });
  server.clock.advanceTime({ minutes: 1 });
  await server.runDueJobs();

  assert.equal((await readInboxBodies(user))[0], '13 January (usual hours).');
});
