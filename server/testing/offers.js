import { generateDigits } from '../src/security/tokens.js';
import { readSuccessBody } from './factories.js';

/** The week of TEST_START_TIME, Monday to Sunday. */
const TEST_WEEK = { validFrom: '2027-01-11', validTo: '2027-01-17' };

export function putPromotion(server, { promotionCode = `P${generateDigits(10)}`, ...fields } = {}) {
  return server.admin.put(`/admin/promotions/${promotionCode}`, {
    label: 'Ripe avocado',
    price: '0.99',
    ...TEST_WEEK,
    ...fields,
  });
}

/** Publishes a promotion that, unless `fields` differ, is valid in every store this week. */
export function createPromotion(server, fields) {
  return readSuccessBody(putPromotion(server, fields));
}

/** Returns a flyer page with a hotspot for each of `promotions`. */
export function buildFlyerPage(promotions = [], rectangle = { x: 0, y: 0, w: 0.5, h: 0.25 }) {
  return {
    imageUrl: 'https://images.bilberry.example/page.webp',
    hotspots: promotions.map(({ promotionCode }) => ({ ...rectangle, promotionCode })),
  };
}

export function putFlyer(server, { flyerCode = `F${generateDigits(10)}`, ...fields } = {}) {
  return server.admin.put(`/admin/flyers/${flyerCode}`, {
    title: 'Fresh picks',
    pages: [buildFlyerPage()],
    ...TEST_WEEK,
    ...fields,
  });
}

/** Publishes a flyer that, unless `fields` differ, is valid in every store this week. */
export function createFlyer(server, fields) {
  return readSuccessBody(putFlyer(server, fields));
}
