import assert from 'node:assert/strict';
import { KEY_BODIES } from './keyBodies.js';
import { SHOPPER_BODIES } from './shopperBodies.js';

/** Maps a route, up to and including a parameter, to the fixture and property that fill it. */
const PATH_FIXTURES = {
  '/admin/announcements/{id}': 'announcement.id',
  '/admin/flyers/{flyerCode}': 'flyer.flyerCode',
  '/admin/images/{id}': 'image.id',
  '/admin/loyalty-cards/{cardNumber}': 'owner.cardNumber',
  '/admin/products/{ean}': 'product.ean',
  '/admin/promotions/{promotionCode}': 'promotion.promotionCode',
  '/admin/recipes/{externalId}': 'publishedRecipe.externalId',
  '/admin/reviews/{id}': 'review.id',
  '/admin/rewards/{rewardCode}': 'reward.rewardCode',
  '/admin/stores/{storeCode}': 'store.storeCode',
  '/cookbooks/{id}': 'cookbook.id',
  '/cookbooks/{id}/recipes/{recipeId}': 'recipe.id',
  '/flyers/{flyerId}': 'flyer.id',
  '/images/{id}': 'image.id',
  '/invites/{code}': 'invite.code',
  '/lists/{id}': 'list.id',
  '/lists/{id}/members/{userId}': 'member.id',
  '/me/images/{id}': 'recipePhoto.id',
  '/notifications/{id}': 'notification.id',
  '/ordering/orders/{orderId}': 'order.orderId',
  '/pos/payments/{paymentId}': 'payment.paymentId',
  '/pos/redemptions/{redemptionCode}': 'redemption.redemptionCode',
  '/purchases/{id}': 'purchase.id',
  '/queue-bookings/{id}': 'booking.id',
  '/recipes/{id}': 'recipe.id',
  '/redemptions/{id}': 'redemption.id',
  '/rewards/{id}': 'reward.id',
  '/stores/{id}': 'queueStore.id',
  '/wallet/cards/{cardId}': 'walletCard.id',
  '/wallet/pay-tokens/{id}': 'payToken.id',
};

const QUERIES = {
  'GET /pos/payments/{paymentId}': async (getFixture) => ({
    storeCode: (await getFixture('store')).storeCode,
  }),
  'GET /products': () => ({ q: 'milk' }),
  'GET /stores': () => ({ lat: 41.9, lng: 12.5 }),
};

const BODIES = { ...KEY_BODIES, ...SHOPPER_BODIES };

async function buildPathParameters(route, getFixture) {
  const parameters = {};
  for (const match of route.matchAll(/\{(\w+)\}/g)) {
    const routePrefix = route.slice(0, match.index + match[0].length);
    assert.ok(PATH_FIXTURES[routePrefix], `PATH_FIXTURES needs an entry for ${routePrefix}`);
    const [fixtureName, property] = PATH_FIXTURES[routePrefix].split('.');
    parameters[match[1]] = (await getFixture(fixtureName))[property];
  }
  return parameters;
}

/** Returns a request `{ path, query, body }` that `operation` accepts from its authorised caller. */
export async function buildExample(server, { name, route }, getFixture) {
  return {
    path: await buildPathParameters(route, getFixture),
    query: await QUERIES[name]?.(getFixture),
    body: await BODIES[name]?.(getFixture, server),
  };
}

/** Returns the client that `operation` is for: a guest, the fixtures' owner or a chain-wide key. */
export function getAuthorizedClient(server, { access }, getFixture) {
  if (access === 'public') return server.guest;
  if (access === 'user' || access === 'optional') return getFixture('owner');
  return server[access] ?? server.createKeyClient(access);
}
