import { randomUUID } from 'node:crypto';
import { generateDigits } from '../../src/security/tokens.js';
import { TEST_START_TIME } from '../clock.js';
import { buildReceipt } from '../loyalty.js';
import { buildFlyerPage } from '../offers.js';
import { buildRecipeInput } from '../recipes.js';
import { createPayToken } from '../wallet.js';
import { createImageBytes } from './fixtures.js';

const VALIDITY = { validFrom: '2027-01-11', validTo: '2027-01-17' };
const PROMOTION = { label: 'Ripe avocado', price: '0.99', ...VALIDITY };

/** Returns a CSV file with one row, whose values contain no comma. */
function buildCsv(row) {
  return `${Object.keys(row)}\n${Object.values(row)}`;
}

async function addStoreCode(getFixture, body) {
  return { ...body, storeCode: (await getFixture('store')).storeCode };
}

const IMPORT_BODIES = {
  'POST /admin/loyalty-cards/import': () =>
    buildCsv({ cardNumber: `634${generateDigits(10)}`, pin: '0421', pointsBalance: 10 }),
  'POST /admin/products/import': () =>
    buildCsv({ ean: '4006381333931', name: 'Pen', brand: '', category: '', imageUrl: '' }),
  'POST /admin/promotions/import': () =>
    buildCsv({
      promotionCode: 'P1',
      ...PROMOTION,
      wasPrice: '',
      ean: '',
      storeCodes: '',
      tags: '',
    }),
  'POST /admin/stores/import': () =>
    buildCsv({
      'Store code': 'ROM01',
      'Business name': 'Bilberry Riverside',
      'Address line 1': '14 Quay Street',
      Locality: 'Rome',
      'Postal code': '00100',
      Latitude: 41.9,
      Longitude: 12.5,
      'Time zone': 'Europe/Rome',
      'Monday hours': '08:00-20:00',
      'Special hours': '2027-12-25: x',
      Departments: 'Bakery',
    }),
};

const ADMIN_BODIES = {
  'POST /admin/announcements': () => ({ id: randomUUID(), title: 'News', body: 'Text' }),
  'PUT /admin/flyers/{flyerCode}': async (getFixture) => ({
    title: 'Fresh picks',
    pages: [buildFlyerPage([await getFixture('promotion')])],
    ...VALIDITY,
  }),
  'POST /admin/images': createImageBytes,
  'POST /admin/loyalty-cards/{cardNumber}/adjustments': () => ({
    id: randomUUID(),
    points: 10,
    reason: 'Goodwill',
  }),
  'PUT /admin/products/{ean}': () => ({ name: 'Whole milk 2 l' }),
  'PUT /admin/promotions/{promotionCode}': () => PROMOTION,
  'PUT /admin/recipes/{externalId}': () =>
    buildRecipeInput({ ingredients: [{ name: 'eggs', qty: 3 }] }),
  'PUT /admin/rewards/{rewardCode}': () => ({ name: 'Kettle', pointsCost: 300 }),
  'PUT /admin/stores/{storeCode}': async (getFixture) => ({
    ...(await getFixture('store')),
    specialDays: [{ date: '2027-01-12', opens: '08:00', closes: '14:00' }],
  }),
  'PUT /admin/stores/{storeCode}/category-order': () => ({ categories: ['Dairy', 'Bakery'] }),
  'PUT /admin/stores/{storeCode}/queue': () => ({ active: true, slotCapacity: 5 }),
};

const POS_BODIES = {
  'POST /pos/purchases': async (getFixture, server) => {
    const { cardNumber } = await getFixture('owner');
    return addStoreCode(getFixture, buildReceipt(server, { cardNumber }));
  },
  'POST /pos/refunds': async (getFixture) => {
    const { receiptId } = await getFixture('purchase');
    return addStoreCode(getFixture, { refundId: randomUUID(), receiptId, amount: '0.01' });
  },
  'POST /pos/pay-tokens/verify': async (getFixture) => ({
    payToken: (await getFixture('payToken')).payToken,
  }),
  'POST /pos/payments': async (getFixture) => {
    const { id: cardId } = await getFixture('walletCard');
    const { payToken } = await createPayToken(await getFixture('owner'), { cardId });
    return addStoreCode(getFixture, { paymentId: randomUUID(), payToken, amount: '10.00' });
  },
  'POST /pos/payments/{paymentId}/cancel': (getFixture) => addStoreCode(getFixture, {}),
  'POST /pos/payments/{paymentId}/refunds': (getFixture) =>
    addStoreCode(getFixture, { refundId: randomUUID(), amount: '0.01' }),
  'POST /pos/redemptions/{redemptionCode}/confirm': () => ({ scanId: randomUUID() }),
  'POST /pos/queue-tickets/scan': async (getFixture, { clock }) => {
    const { storeCode } = await getFixture('queueStore');
    const { ticketToken, start } = await getFixture('booking');
    clock.setTime(start);
    return { scanId: randomUUID(), storeCode, ticketToken };
  },
};

const ORDERING_BODIES = {
  'POST /ordering/sessions': async (getFixture) => ({
    token: (await getFixture('orderingSession')).token,
  }),
  'PUT /ordering/orders/{orderId}': async (getFixture) => ({
    userId: (await getFixture('owner')).id,
    fulfilment: 'pickup',
    status: 'ready',
    updatedAt: TEST_START_TIME,
  }),
};

/** A valid body for each API key route that takes one, as `(getFixture, server) => body`. */
export const KEY_BODIES = { ...IMPORT_BODIES, ...ADMIN_BODIES, ...POS_BODIES, ...ORDERING_BODIES };
