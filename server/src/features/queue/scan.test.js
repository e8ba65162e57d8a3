import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { test } from 'node:test';
import { createStore, createUser } from '../../../testing/factories.js';
import {
  createQueueBooking,
  describeOutcome,
  listQueueBookings,
  postBooking,
} from '../../../testing/queue.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

function postScan({ storeCode }, { ticketToken }, scanId = randomUUID()) {
  return server.pos.post('/pos/queue-tickets/scan', { scanId, storeCode, ticketToken });
}

for (const [time, expectedOutcome] of [
  ['11:14:59', '409 TICKET_EARLY'],
  ['11:15:00', '200'],
  ['11:29:59', '200'],
  ['11:30:00', '409 TICKET_MISSED'],
]) {
  test(`answers ${expectedOutcome} at ${time} for an 11:15 ticket`, async () => {
    const { store, booking } = await createQueueBooking(server);
    server.clock.setTime(`2027-01-11T${time}+01:00`);

    assert.equal(describeOutcome(await postScan(store, booking)), expectedOutcome);
  });
}

test('a scanned booking stays used after its slot ends', async () => {
  const { store, user, booking } = await createQueueBooking(server);
  server.clock.setTime(booking.start);
  await postScan(store, booking);

  server.clock.advanceTime({ hours: 1 });
  await server.runJob('markMissedBookings');

  assert.equal((await listQueueBookings(user))[0].status, 'used');
});

test('admits one of two simultaneous scans of a ticket', async () => {
  const { store, booking } = await createQueueBooking(server);
  server.clock.setTime(booking.start);

  const responses = await Promise.all([postScan(store, booking), postScan(store, booking)]);

  assert.deepEqual(responses.map(describeOutcome).sort(), ['200', '409 TICKET_USED']);
});

test('accepts a replayed scanId after the slot has ended', async () => {
  const { store, booking } = await createQueueBooking(server);
  server.clock.setTime(booking.start);
  await postScan(store, booking, 'scan-1');
  server.clock.advanceTime({ hours: 1 });

  assert.equal(describeOutcome(await postScan(store, booking, 'scan-1')), '200');
});

test('rejects a replayed scanId with another ticketToken', async () => {
  const { store, slots, booking } = await createQueueBooking(server);
  const otherBooking = (await postBooking(await createUser(server), slots[0])).json();
  server.clock.setTime(booking.start);
  await postScan(store, booking, 'scan-1');

  const response = await postScan(store, otherBooking, 'scan-1');

  assert.equal(describeOutcome(response), '409 IDEMPOTENCY_CONFLICT');
});

test('rejects a cancelled ticket', async () => {
  const { store, user, booking } = await createQueueBooking(server);
  await user.post(`/queue-bookings/${booking.id}/cancel`);
  server.clock.setTime(booking.start);

  assert.equal(describeOutcome(await postScan(store, booking)), '409 TICKET_CANCELLED');
});

test("rejects another store's ticket", async () => {
  const { booking } = await createQueueBooking(server);
  server.clock.setTime(booking.start);

  const response = await postScan(await createStore(server), booking);

  assert.equal(describeOutcome(response), '409 TICKET_WRONG_STORE');
});

test('rejects an unknown ticketToken', async () => {
  const response = await postScan(await createStore(server), { ticketToken: '2990004817266' });

  assert.equal(describeOutcome(response), '404 TICKET_NOT_FOUND');
});

test("emits bookings:changed to the holder's socket", async (testContext) => {
  const { store, user, booking } = await createQueueBooking(server);
  const socket = await server.connectSocket(user.token);
  testContext.after(() => socket.close());
  server.clock.setTime(booking.start);
  const eventPromise = once(socket, 'bookings:changed');

  await postScan(store, booking);

  assert.deepEqual(await eventPromise, [{}]);
});
