import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createStore, createUser } from '../../../testing/factories.js';
import { readInbox } from '../../../testing/notifications.js';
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
import { deleteQueueData, exportQueueData } from './accountService.js';

const server = await startTestServer();

function postCancellation(user, booking) {
  return user.post(`/queue-bookings/${booking.id}/cancel`);
}

async function listNotifications(user) {
  const { items } = await readInbox(user);
  return items.map(({ kind, body }) => ({ kind, body }));
}

test('a cancelled slot of capacity 1 can be booked again by the same user', async () => {
  const { user, slots, booking } = await createQueueBooking(server, { slotCapacity: 1 });

  await postCancellation(user, booking);

  assert.equal(describeOutcome(await postBooking(user, slots[0])), '201');
});

test('simultaneous cancellations release the capacity once', async () => {
  const { store, user, slots, booking } = await createQueueBooking(server);
  await postBooking(await createUser(server), slots[0]);

  const responses = await Promise.all([1, 2, 3].map(() => postCancellation(user, booking)));

  assert.deepEqual(responses.map(describeOutcome), ['200', '200', '200']);
  assert.equal((await listQueueSlots(user, store))[0].booked, 1);
});

test('rejects a cancellation after the slot has started', async () => {
  const { user, booking } = await createQueueBooking(server);
  server.clock.advanceTime({ minutes: 15, seconds: 1 });

  const response = await postCancellation(user, booking);

  assert.equal(describeOutcome(response), '409 BOOKING_NOT_CANCELLABLE');
});

test("returns 404 for the cancellation of another user's booking", async () => {
  const { booking } = await createQueueBooking(server);

  const response = await postCancellation(await createUser(server), booking);

  assert.equal(describeOutcome(response), '404 BOOKING_NOT_FOUND');
});

test('requires slotCapacity the first time that a queue is switched on', async () => {
  const response = await putQueueSettings(server, await createStore(server), { active: true });

  assert.equal(response.statusCode, 400);
  assert.equal(response.json().details.parameter, 'slotCapacity');
});

test('keeps slotCapacity when a request has null for it', async () => {
  const store = await createQueueStore(server, { slotCapacity: 7 });

  const response = await putQueueSettings(server, store, { active: false, slotCapacity: null });

  assert.equal(response.json().slotCapacity, 7);
});

test('keeps slotCapacity when a request omits it', async () => {
  const store = await createQueueStore(server, { slotCapacity: 7 });

  await putQueueSettings(server, store, { active: false });

  const response = await server.admin.get(`/admin/stores/${store.storeCode}/queue`);
  assert.equal(response.json().slotCapacity, 7);
});

test('returns 404 for the queue of an unknown storeCode', async () => {
  const response = await putQueueSettings(server, { storeCode: 'NONE' }, { active: false });

  assert.equal(describeOutcome(response), '404 STORE_NOT_FOUND');
});

test('a lower slotCapacity keeps the existing bookings', async () => {
  const { store, user, slots } = await createQueueBooking(server);
  await postBooking(await createUser(server), slots[0]);

  await putQueueSettings(server, store, { active: true, slotCapacity: 1 });

  const [{ capacity, booked }] = await listQueueSlots(user, store);
  assert.deepEqual({ capacity, booked }, { capacity: 1, booked: 2 });
});

test('switching the queue off notifies the holder of a booking', async () => {
  const { store, user } = await createQueueBooking(server);

  await putQueueSettings(server, store, { active: false });

  assert.deepEqual(await listNotifications(user), [
    {
      kind: 'bookings',
      body: 'Bilberry Riverside, Monday 11 January at 11:15. You no longer need a booking to shop there.',
    },
  ]);
});

test('switching the queue off leaves a missed booking missed', async () => {
  const { store, user } = await createQueueBooking(server);
  server.clock.advanceTime({ minutes: 30 });

  await putQueueSettings(server, store, { active: false });

  assert.equal((await listQueueBookings(user))[0].status, 'missed');
});

test('no booking stays active when the queue is switched off during simultaneous bookings', async () => {
  const { store, user, slots } = await createQueueBooking(server, { slotCapacity: 50 });
  const users = await Promise.all(Array.from({ length: 30 }, () => createUser(server)));

  await Promise.all([
    putQueueSettings(server, store, { active: false }),
    ...users.map((otherUser) => postBooking(otherUser, slots[0])),
  ]);

  const bookings = (await Promise.all([user, ...users].map(listQueueBookings))).flat();
  assert.deepEqual(new Set(bookings.map(({ status }) => status)), new Set(['cancelled']));
});

test('a closed special day cancels only the bookings of that date', async () => {
  const { store, user, slots } = await createQueueBooking(server);
  await postBooking(user, slots.at(-1));

  const specialDays = [{ date: '2027-01-11', closed: true }];
  await createStore(server, { storeCode: store.storeCode, specialDays });

  assert.deepEqual(
    (await listQueueBookings(user)).map(({ date, status }) => `${date} ${status}`),
    ['2027-01-12 booked', '2027-01-11 cancelled'],
  );
});

test('withdrawing the store notifies the holder of a booking', async () => {
  const { store, user } = await createQueueBooking(server);

  await server.admin.delete(`/admin/stores/${store.storeCode}`);

  const [notification] = await listNotifications(user);
  assert.match(notification.body, /the store is now closed at that time/);
});

test("deleteQueueData releases the capacity of the user's bookings", async () => {
  const { store, user } = await createQueueBooking(server);

  await deleteQueueData(server.context, user.id);

  assert.equal((await listQueueSlots(user, store))[0].booked, 0);
});

test('exportQueueData returns the bookings without their ticket tokens', async () => {
  const { user, booking } = await createQueueBooking(server);

  const { queueBookings } = await exportQueueData(server.db, user.id);

  assert.deepEqual(queueBookings, [
    {
      id: booking.id,
      storeName: 'Bilberry Riverside',
      start: new Date('2027-01-11T10:15Z'),
      status: 'booked',
      cancellationReason: null,
      createdAt: new Date('2027-01-11T10:00Z'),
    },
  ]);
});
