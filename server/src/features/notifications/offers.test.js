import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createProduct, createStore, createUser } from '../../../testing/factories.js';
import { buildChange, createList, syncList } from '../../../testing/lists.js';
import { createCardholder, createPurchase } from '../../../testing/loyalty.js';
import {
  createSubscriber,
  readInbox,
  readInboxBodies,
  runNotificationJobs,
  setPreferences,
} from '../../../testing/notifications.js';
import { createPromotion } from '../../../testing/offers.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();
const AVOCADO_BODY = 'Ripe avocado for €0.99 at Bilberry Riverside until 17 January.';
/** 08:00 in Rome on the day after TEST_START_TIME. */
const NEXT_MORNING = '2027-01-12T07:00:00.000Z';

async function createVeganSubscriber() {
  const store = await createStore(server);
  const user = await createSubscriber(server, { store, kind: 'offers', tastePrefs: ['vegan'] });
  return { store, user };
}

/** Publishes a vegan promotion at `store`, unless `fields` differ, and runs the jobs. */
async function publishOffer(store, fields) {
  await createPromotion(server, { storeCodes: [store.storeCode], tags: ['vegan'], ...fields });
  await runNotificationJobs(server);
}

async function addListItem(user, fields) {
  await syncList(user, await createList(user), [buildChange(fields)]);
}

function runJobsAt(instant) {
  server.clock.setTime(instant);
  return server.runDueJobs();
}

async function readInboxTimes(user) {
  return (await readInbox(user)).items.map(({ createdAt }) => createdAt);
}

test('sends a promotion that fits a taste preference', async () => {
  const { store, user } = await createVeganSubscriber();

  await publishOffer(store);

  assert.deepEqual(await readInboxBodies(user), [AVOCADO_BODY]);
});

test('sends nothing to a user who has not opted in', async () => {
  const { store } = await createVeganSubscriber();
  const user = await createUser(server, { favouriteStoreId: store.id, tastePrefs: ['vegan'] });

  await publishOffer(store);

  assert.deepEqual(await readInboxBodies(user), []);
});

test("does not send another store's promotion", async () => {
  const { user } = await createVeganSubscriber();

  await publishOffer(await createStore(server));

  assert.deepEqual(await readInboxBodies(user), []);
});

test('sends the promotion of a product on a list', async () => {
  const { store, user } = await createVeganSubscriber();
  const product = await createProduct(server);
  await addListItem(user, { text: 'Green one', productId: product.id });

  await publishOffer(store, { ean: product.ean, tags: [] });

  assert.equal((await readInbox(user)).items[0].title, 'On your list and on offer');
});

test('matches a free-text item by its words', async () => {
  const { store, user } = await createVeganSubscriber();
  await addListItem(user, { text: 'Avocados' });

  await publishOffer(store, { tags: [] });

  assert.deepEqual(await readInboxBodies(user), [AVOCADO_BODY]);
});

test('ignores a list item that is done', async () => {
  const { store, user } = await createVeganSubscriber();
  await addListItem(user, { text: 'Avocados', done: true });

  await publishOffer(store, { tags: [] });

  assert.deepEqual(await readInboxBodies(user), []);
});

test('does not match a product that the user has only bought', async () => {
  const store = await createStore(server);
  const user = await createCardholder(server, { favouriteStoreId: store.id });
  await setPreferences(user, { offers: true });
  const { ean } = await createProduct(server);
  const lines = [{ desc: 'Ripe avocado', total: '10.00', ean }];
  await createPurchase(server, { storeCode: store.storeCode, cardNumber: user.cardNumber, lines });

  await publishOffer(store, { ean });

  assert.deepEqual(await readInboxBodies(user), []);
});

test('gathers promotions into one message, best discount first', async () => {
  const { store, user } = await createVeganSubscriber();
  await createPromotion(server, { storeCodes: [store.storeCode], tags: ['vegan'] });

  await publishOffer(store, { label: 'Tofu', price: '1.50', wasPrice: '3.00' });

  assert.deepEqual(await readInboxBodies(user), ['Tofu for €1.50 and Ripe avocado for €0.99.']);
});

test("holds the day's second promotion until the next morning", async () => {
  const { store, user } = await createVeganSubscriber();
  await publishOffer(store);

  await publishOffer(store, { label: 'Tofu' });
  await runJobsAt(NEXT_MORNING);

  assert.deepEqual(await readInboxTimes(user), [NEXT_MORNING, '2027-01-11T10:00:20.000Z']);
});

test('does not repeat a promotion on the next day', async () => {
  const { store, user } = await createVeganSubscriber();
  await publishOffer(store);

  await runJobsAt(NEXT_MORNING);

  assert.deepEqual(await readInboxBodies(user), [AVOCADO_BODY]);
});

test("holds a promotion published at night until the store's morning", async () => {
  const { store, user } = await createVeganSubscriber();
  server.clock.setTime('2027-01-11T20:00:00Z');

  await publishOffer(store);
  await runJobsAt('2027-01-12T06:59:00Z');
  await runJobsAt(NEXT_MORNING);

  assert.deepEqual(await readInboxTimes(user), [NEXT_MORNING]);
});

test('holds a promotion until the morning of its validFrom', async () => {
  const { store, user } = await createVeganSubscriber();

  await publishOffer(store, { validFrom: '2027-01-12' });
  await runJobsAt(NEXT_MORNING);

  assert.deepEqual(await readInboxTimes(user), [NEXT_MORNING]);
});

test('drops a held promotion that is withdrawn', async () => {
  const { store, user } = await createVeganSubscriber();
  await publishOffer(store, { promotionCode: 'HELD', validFrom: '2027-01-12' });

  await server.admin.delete('/admin/promotions/HELD');
  await runJobsAt(NEXT_MORNING);

  assert.deepEqual(await readInboxBodies(user), []);
});
