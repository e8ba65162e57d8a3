import { randomUUID } from 'node:crypto';
import { createNotification } from '../src/features/notifications/service.js';
import { createUser, readSuccessBody } from './factories.js';

export function setPreferences(user, preferences) {
  return readSuccessBody(user.put('/me/notification-preferences', preferences));
}

/** Returns a user whose favourite is `store` and who has turned on the toggle `kind`. */
export async function createSubscriber(server, { store, kind, ...profile }) {
  const user = await createUser(server, { favouriteStoreId: store?.id, ...profile });
  await setPreferences(user, { [kind]: true });
  return user;
}

/** Stores a notification for `user` that, unless `fields` differ, is about an order. */
export function notifyUser(server, user, fields) {
  return createNotification(server.context, {
    userId: user.id,
    kind: 'orders',
    deduplicationKey: randomUUID(),
    title: 'Your order is ready',
    body: 'Collect it at Bilberry Riverside.',
    path: '/shop',
    ...fields,
  });
}

/** Advances the clock past the delays that gather notifications, and runs the due jobs. */
export function runNotificationJobs(server) {
  server.clock.advanceTime({ seconds: 20 });
  return server.runDueJobs();
}

export function readInbox(user) {
  return readSuccessBody(user.get('/notifications'));
}

/** Returns the body of each notification of `user`, newest first. */
export async function readInboxBodies(user) {
  return (await readInbox(user)).items.map(({ body }) => body);
}
