import { randomInt, randomUUID } from 'node:crypto';
import { memoize } from 'es-toolkit/function';
import sharp from 'sharp';
import { createProduct, createStore, createUser, readSuccessBody } from '../factories.js';
import { addMember, createInvite, createList } from '../lists.js';
import {
  createCardholder,
  createImportedCard,
  createPurchase,
  createReward,
  redeemReward,
} from '../loyalty.js';
import { notifyUser, readInbox } from '../notifications.js';
import { createFlyer, createPromotion } from '../offers.js';
import { createQueueStore, listQueueSlots, postBooking } from '../queue.js';
import { createCookbook, createPersonalRecipe, createPublishedRecipe } from '../recipes.js';
import { addWalletCard, createPayToken } from '../wallet.js';

/** Returns a PNG in a random colour, since an image's id is a digest of its bytes. */
export function createImageBytes() {
  const background = { r: randomInt(256), g: randomInt(256), b: randomInt(256) };
  return sharp({ create: { width: 2, height: 2, channels: 3, background } })
    .png()
    .toBuffer();
}

const CHAIN_FACTORIES = {
  store: (server) => createStore(server),
  queueStore: (server) => createQueueStore(server),
  product: (server) => createProduct(server),
  promotion: (server) => createPromotion(server),
  flyer: (server) => createFlyer(server),
  reward: (server) => createReward(server, { pointsCost: 1 }),
  publishedRecipe: (server) => createPublishedRecipe(server),
  importedCard: (server) => createImportedCard(server),
  image: async ({ admin }) =>
    readSuccessBody(admin.post('/admin/images', await createImageBytes())),
  announcement: ({ admin }) =>
    readSuccessBody(
      admin.post('/admin/announcements', { id: randomUUID(), title: 'News', body: 'Text' }),
    ),
};

const OWNER_FACTORIES = {
  owner: (server) => createCardholder(server, { pointsBalance: 1000 }),
  list: async (server, getFixture) => createList(await getFixture('owner')),
  invite: async (server, getFixture) =>
    createInvite(await getFixture('owner'), await getFixture('list')),
  recipe: async (server, getFixture) => createPersonalRecipe(await getFixture('owner')),
  cookbook: async (server, getFixture) => createCookbook(await getFixture('owner')),
  walletCard: async (server, getFixture) => addWalletCard(await getFixture('owner')),
  async member(server, getFixture) {
    const member = await createUser(server);
    await addMember(await getFixture('owner'), await getFixture('list'), member);
    return member;
  },
  async recipePhoto(server, getFixture) {
    const owner = await getFixture('owner');
    const url = `/recipes/${(await getFixture('recipe')).id}/photo`;
    const { photoUrl } = await readSuccessBody(owner.put(url, await createImageBytes()));
    return { id: photoUrl.split('/').at(-1) };
  },
  async notification(server, getFixture) {
    const owner = await getFixture('owner');
    await notifyUser(server, owner);
    return (await readInbox(owner)).items[0];
  },
  async review(server, getFixture) {
    const owner = await getFixture('owner');
    return readSuccessBody(owner.post('/reviews', { stars: 4, appVersion: '1.0.0' }));
  },
  async purchase(server, getFixture) {
    const { storeCode } = await getFixture('store');
    const { cardNumber } = await getFixture('owner');
    return createPurchase(server, { storeCode, cardNumber });
  },
  async redemption(server, getFixture) {
    const { id: rewardId } = await getFixture('reward');
    return readSuccessBody(redeemReward(await getFixture('owner'), rewardId));
  },
  async slot(server, getFixture) {
    return (await listQueueSlots(await getFixture('owner'), await getFixture('queueStore')))[0];
  },
  async booking(server, getFixture) {
    return readSuccessBody(postBooking(await getFixture('owner'), await getFixture('slot')));
  },
  async payToken(server, getFixture) {
    const { id: cardId } = await getFixture('walletCard');
    return createPayToken(await getFixture('owner'), { cardId });
  },
  async payment({ pos }, getFixture) {
    const { storeCode } = await getFixture('store');
    const { id: cardId } = await getFixture('walletCard');
    const { payToken } = await createPayToken(await getFixture('owner'), { cardId });
    const request = { paymentId: randomUUID(), storeCode, payToken, amount: '10.00' };
    return readSuccessBody(pos.post('/pos/payments', request));
  },
  async orderingSession(server, getFixture) {
    return readSuccessBody((await getFixture('owner')).post('/orders/session'));
  },
  order: () => ({ orderId: randomUUID() }),
};

const FACTORIES = { ...CHAIN_FACTORIES, ...OWNER_FACTORIES };

/** Returns `getFixture(name)`, which creates the record `name` on first use. All have one owner. */
export function createFixtureLoader(server) {
  const getFixture = memoize(async (name) => FACTORIES[name](server, getFixture));
  return getFixture;
}

export async function loadAllFixtures(getFixture) {
  for (const name of Object.keys(FACTORIES)) await getFixture(name);
}

/** Returns the identifiers of the owner and the owner's records. */
export async function listPrivateIds(getFixture) {
  const records = await Promise.all(Object.keys(OWNER_FACTORIES).map(getFixture));
  return records
    .flatMap(({ id, email, cardNumber, chargeKey }) => [id, email, cardNumber, chargeKey])
    .filter(Boolean);
}
