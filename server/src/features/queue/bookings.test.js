import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { countBy } from 'es-toolkit/array';
import { createStore, createUser } from '../../../testing/factories.js';
import {
  createQueueBooking,
  createQueueStore,
  describeOutcome,
  listQueueBookings,
  listQueueSlots,
  postBooking,
  putQueueSettings,
} from '../../../testing/queue.js';
import { startTestServer } from '../../../testing/testServer.js';
import { findBooking } from './bookingQueries.js';

const server = await startTestServer();

test("lists slots from the next quarter hour to tomorrow's closing time", async () => {
  const slots = await listQueueSlots(await createUser(server), await createQueueStore(server));

  assert.deepEqual(
    [slots[0], slots.at(-1)].map(({ start, date, time }) => [start, date, time]),
    [
      ['2027-01-11T10:15:00.000Z', '2027-01-11', '11:15'],
      ['2027-01-12T18:45:00.000Z', '2027-01-12', '19:45'],
    ],
  );
});

test('refuses to list the slots of a store without an active queue', async () => {
  const store = await createStore(server);
  const user = await createUser(server);

  const response = await user.get(`/stores/${store.id}/queue-slots`);

  assert.equal(describeOutcome(response), '409 QUEUE_INACTIVE');
});

test('100 users booking a slot of 10 at once get exactly 10 tickets', async () => {
  const store = await createQueueStore(server, { slotCapacity: 10 });
  const users = await Promise.all(Array.from({ length: 100 }, () => createUser(server)));
  const [slot] = await listQueueSlots(users[0], store);

  const responses = await Promise.all(users.map((user) => postBooking(user, slot)));

  assert.deepEqual({ ...countBy(responses, describeOutcome) }, { 201: 10, '409 SLOT_FULL': 90 });
  assert.equal((await Promise.all(users.map(listQueueBookings))).flat().length, 10);
  assert.equal((await listQueueSlots(users[0], store))[0].booked, 10);
});

test("accepts one of a user's simultaneous bookings for one store and day", async () => {
  const user = await createUser(server);
  const slots = await listQueueSlots(user, await createQueueStore(server));

  const responses = await Promise.all(slots.slice(0, 8).map((slot) => postBooking(user, slot)));

  assert.deepEqual({ ...countBy(responses, describeOutcome) }, { 201: 1, '409 BOOKING_EXISTS': 7 });
});

test('accepts a second booking for the next day', async () => {
  const { user, slots } = await createQueueBooking(server);

  assert.equal(describeOutcome(await postBooking(user, slots.at(-1))), '201');
});

test('accepts a second booking for the same day at another store', async () => {
  const { user } = await createQueueBooking(server);
  const [slot] = await listQueueSlots(user, await createQueueStore(server));

  assert.equal(describeOutcome(await postBooking(user, slot)), '201');
});

test('accepts a second booking for the same day once the first is missed', async () => {
  const { user, slots } = await createQueueBooking(server);
  server.clock.advanceTime({ minutes: 30 });

  assert.equal(describeOutcome(await postBooking(user, slots[4])), '201');
});

test('rejects a slot that has started', async () => {
  const user = await createUser(server);
  const [slot] = await listQueueSlots(user, await createQueueStore(server));
  server.clock.setTime(slot.start);

  assert.equal(describeOutcome(await postBooking(user, slot)), '409 SLOT_UNAVAILABLE');
});

test('rejects a listed slot after a special day closes the store', async () => {
  const store = await createQueueStore(server);
  const user = await createUser(server);
  const [slot] = await listQueueSlots(user, store);
  const specialDays = [{ date: '2027-01-11', closed: true }];
  await createStore(server, { storeCode: store.storeCode, specialDays });

  assert.equal(describeOutcome(await postBooking(user, slot)), '409 SLOT_UNAVAILABLE');
});

test('rejects an unknown slotId', async () => {
  const response = await postBooking(await createUser(server), { id: randomUUID() });

  assert.equal(describeOutcome(response), '404 SLOT_NOT_FOUND');
});

test('simultaneous requests with one id create one booking', async () => {
  const user = await createUser(server);
  const [slot] = await listQueueSlots(user, await createQueueStore(server));
  const id = randomUUID();

  const responses = await Promise.all(Array.from({ length: 5 }, () => postBooking(user, slot, id)));

  assert.deepEqual({ ...countBy(responses, describeOutcome) }, { 200: 4, 201: 1 });
});

test('a replay returns the current status even after the queue is switched off', async () => {
  const { store, user, slots, booking } = await createQueueBooking(server);
  await putQueueSettings(server, store, { active: false });

  const response = await postBooking(user, slots[0], booking.id);

  assert.equal(response.statusCode, 200);
  assert.equal(response.json().status, 'cancelled');
});

test('rejects a replayed id with another slotId', async () => {
  const { user, slots, booking } = await createQueueBooking(server);

  const response = await postBooking(user, slots[1], booking.id);

  assert.equal(describeOutcome(response), '409 IDEMPOTENCY_CONFLICT');
});

test("rejects the id of another user's booking", async () => {
  const { slots, booking } = await createQueueBooking(server);

  const response = await postBooking(await createUser(server), slots[0], booking.id);

  assert.equal(describeOutcome(response), '409 IDEMPOTENCY_CONFLICT');
});

test('lists a booking as missed 15 minutes after its start', async () => {
  const { user } = await createQueueBooking(server);
  server.clock.advanceTime({ minutes: 30 });

  assert.equal((await listQueueBookings(user))[0].status, 'missed');
});

test('markMissedBookings stores the missed status', async () => {
  const { booking } = await createQueueBooking(server);
  server.clock.advanceTime({ minutes: 30 });

  await server.runJob('markMissedBookings');

  assert.equal((await findBooking(server.db, booking.id)).status, 'missed');
});

test('purgeQueueSlots deletes the bookings that are over 30 days old', async () => {
  const { user, slots } = await createQueueBooking(server);
  await postBooking(user, slots.at(-1));
  server.clock.advanceTime({ days: 31 });

  await server.runJob('purgeQueueSlots');

  const dates = (await listQueueBookings(user)).map((booking) => booking.date);
  assert.deepEqual(dates, ['2027-01-12']);
});
