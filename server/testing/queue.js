import { randomUUID } from 'node:crypto';
import { createStore, createUser, readSuccessBody } from './factories.js';

export function putQueueSettings(server, store, settings) {
  return server.admin.put(`/admin/stores/${store.storeCode}/queue`, settings);
}

/** Publishes a store as `createStore` does, with its queue switched on. */
export async function createQueueStore(server, { slotCapacity = 10, ...fields } = {}) {
  const store = await createStore(server, fields);
  await readSuccessBody(putQueueSettings(server, store, { active: true, slotCapacity }));
  return store;
}

export async function listQueueSlots(user, store) {
  const { items } = await readSuccessBody(user.get(`/stores/${store.id}/queue-slots`));
  return items;
}

export async function listQueueBookings(user) {
  const { items } = await readSuccessBody(user.get('/queue-bookings'));
  return items;
}

export function postBooking(user, slot, id = randomUUID()) {
  return user.post('/queue-bookings', { id, slotId: slot.id });
}

/**
 * Books the first slot of a new store for a new user. The slot starts 15 minutes after
 * TEST_START_TIME, at 11:15 in Rome. Returns `{ store, user, slots, booking }`.
 */
export async function createQueueBooking(server, storeFields) {
  const store = await createQueueStore(server, storeFields);
  const user = await createUser(server);
  const slots = await listQueueSlots(user, store);
  return { store, user, slots, booking: await readSuccessBody(postBooking(user, slots[0])) };
}

/** Returns, for example, '201' or '409 SLOT_FULL'. */
export function describeOutcome(response) {
  return [response.statusCode, response.json().code].filter(Boolean).join(' ');
}
