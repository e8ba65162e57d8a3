import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createUser, readSuccessBody } from './factories.js';
import { addMember, buildChange, createList, syncList } from './lists.js';
import {
  createImportedCard,
  createPurchase,
  createReward,
  linkCard,
  redeemReward,
} from './loyalty.js';
import { runNotificationJobs, setPreferences } from './notifications.js';
import { createPromotion } from './offers.js';
import { createQueueStore, listQueueSlots, postBooking } from './queue.js';
import { createCookbook, createPersonalRecipe } from './recipes.js';
import { prepareCheckout } from './wallet.js';

async function addLoyaltyActivity(server, { user, storeCode }) {
  const linkedCard = await createImportedCard(server, { pointsBalance: 600 });
  await readSuccessBody(linkCard(user, linkedCard));
  const adjustment = { id: randomUUID(), points: 5, reason: `Complaint from ${user.email}` };
  await server.admin.post(`/admin/loyalty-cards/${user.cardNumber}/adjustments`, adjustment);
  await readSuccessBody(redeemReward(user, (await createReward(server)).id));
  const purchase = await createPurchase(server, { storeCode, cardNumber: user.cardNumber });
  return { linkedCardNumber: linkedCard.cardNumber, purchase };
}

async function addRecipeActivity(user) {
  const recipe = await createPersonalRecipe(user);
  const create = { width: 8, height: 8, channels: 3, background: 'red' };
  const photo = await sharp({ create }).jpeg().toBuffer();
  const headers = { 'content-type': 'image/jpeg' };
  await readSuccessBody(user.put(`/recipes/${recipe.id}/photo`, photo, { headers }));
  await user.put(`/cookbooks/${(await createCookbook(user)).id}/recipes/${recipe.id}`);
}

async function addOrderingActivity(server, user) {
  const ordering = await server.createKeyClient('ordering');
  const updatedAt = server.clock.now();
  const order = { userId: user.id, fulfilment: 'pickup', status: 'ready', updatedAt };
  await readSuccessBody(ordering.put(`/ordering/orders/${randomUUID()}`, order));
  await readSuccessBody(user.post('/orders/session'));
}

async function addListActivity(server, user) {
  const otherUser = await createUser(server, { displayName: 'Marco' });
  await addMember(user, await createList(user), otherUser);
  const otherUserList = await addMember(otherUser, await createList(otherUser, 'Party'), user);
  await syncList(user, otherUserList, [buildChange({ text: 'Balloons' })]);
  return { otherUser, otherUserList };
}

/** Leaves sent notifications, and one list edit that is still waiting to be sent. */
async function addNotificationActivity(server, { user, store, otherUserList }) {
  await user.patch('/me', { favouriteStoreId: store.id, tastePrefs: ['vegan'] });
  await user.put('/me/push-token', { pushToken: 'phone-1' });
  await setPreferences(user, { offers: true });
  await createPromotion(server, { storeCodes: [store.storeCode], tags: ['vegan'] });
  await runNotificationJobs(server);
  await syncList(user, otherUserList, [buildChange({ text: 'Candles' })]);
}

/**
 * Creates a user who has used every feature. `server` must come from `startWalletTestServer`, with
 * an ORDERING_URL.
 */
export async function createActiveAccount(server) {
  const checkout = await prepareCheckout(server);
  await readSuccessBody(checkout.sendPayment());
  const { user } = checkout;

  const store = await createQueueStore(server, { slotCapacity: 1 });
  const [slot] = await listQueueSlots(user, store);
  await readSuccessBody(postBooking(user, slot));
  await readSuccessBody(user.post('/reviews', { stars: 4, comment: 'Handy', appVersion: '1.0.0' }));
  await readSuccessBody(server.guest.post('/auth/codes', { email: user.email }));
  await addRecipeActivity(user);
  await addOrderingActivity(server, user);
  const loyaltyRecords = await addLoyaltyActivity(server, { user, storeCode: store.storeCode });
  const { otherUser, otherUserList } = await addListActivity(server, user);
  await addNotificationActivity(server, { user, store, otherUserList });
  return { user, otherUser, otherUserList, checkout, slot, ...loyaltyRecords };
}

/** Returns the tables, of any schema, with a row that contains one of `values` as text or bytes. */
export async function findTablesContaining(db, values) {
  const patterns = values.flatMap((value) => [value, Buffer.from(value).toString('hex')]);
  const tables = await db.query(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY name`,
  );
  const matchingNames = [];
  for (const { name } of tables) {
    const rows = await db.query(
      `SELECT FROM ${name} AS record, unnest($1::text[]) AS pattern
       WHERE strpos(record::text, pattern) > 0`,
      [patterns],
    );
    if (rows.length > 0) matchingNames.push(name);
  }
  return matchingNames;
}
