import { randomUUID } from 'node:crypto';
import { TEST_START_TIME } from '../clock.js';
import { readSuccessBody } from '../factories.js';
import { buildChange } from '../lists.js';
import { buildRecipeInput } from '../recipes.js';
import { createProviderToken } from '../wallet.js';
import { createImageBytes } from './fixtures.js';

function buildEmailBody() {
  return { email: `${randomUUID()}@example.com` };
}

async function buildCardIdBody(getFixture) {
  return { cardId: (await getFixture('walletCard')).id };
}

/** A valid body for each shopper route that takes one, as `(getFixture, server) => body`. */
export const SHOPPER_BODIES = {
  'POST /auth/codes': buildEmailBody,
  'POST /auth/sessions': async (getFixture, { guest, mailbox }) => {
    const { challengeId } = await readSuccessBody(guest.post('/auth/codes', buildEmailBody()));
    const [verificationCode] = mailbox.messages.at(-1).text.match(/\d{8}/);
    return { challengeId, verificationCode };
  },
  'PATCH /me': () => ({ displayName: 'Giulia' }),
  'PUT /me/notification-preferences': () => ({ offers: true }),
  'PUT /me/push-token': () => ({ pushToken: randomUUID() }),
  'POST /notifications/read': () => ({ until: TEST_START_TIME }),
  'POST /lists': () => ({ id: randomUUID(), name: 'Party' }),
  'PATCH /lists/{id}': () => ({ name: 'Party' }),
  'POST /lists/{id}/sync': () => ({ version: 0, changes: [buildChange()] }),
  'PUT /recipes/{id}': () => buildRecipeInput({ ingredients: [{ name: 'eggs', qty: 3 }] }),
  'PUT /recipes/{id}/photo': createImageBytes,
  'POST /cookbooks': () => ({ id: randomUUID(), name: randomUUID() }),
  'PATCH /cookbooks/{id}': () => ({ name: 'Lunches' }),
  'POST /loyalty/linked-cards': (getFixture) => getFixture('importedCard'),
  'POST /rewards/{id}/redeem': () => ({ id: randomUUID() }),
  'POST /wallet/card-setups': () => ({ returnUrl: 'bilberry://wallet' }),
  'POST /wallet/cards': async (getFixture) => ({
    providerToken: await createProviderToken(await getFixture('owner')),
  }),
  'PUT /wallet/default-card': buildCardIdBody,
  'POST /wallet/pay-token': buildCardIdBody,
  'POST /queue-bookings': async (getFixture) => ({
    id: randomUUID(),
    slotId: (await getFixture('slot')).id,
  }),
  'POST /reviews': () => ({ id: randomUUID(), stars: 5, appVersion: '1.0.0' }),
};
