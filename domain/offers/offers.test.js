import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  getDiscountPercent,
  getSavingMinorUnits,
  isOfferValid,
  listBestPromotions,
  resolveHotspots,
  searchPromotions,
} from './index.js';

for (const [date, expected] of [
  ['2027-01-10', false],
  ['2027-01-11', true],
  ['2027-01-17', true],
  ['2027-01-18', false],
]) {
  test(`isOfferValid is ${expected} on ${date} for 11 to 17 January`, () => {
    assert.equal(isOfferValid({ validFrom: '2027-01-11', validTo: '2027-01-17' }, date), expected);
  });
}

test('resolveHotspots drops a hotspot without a promotion', () => {
  const pages = [{ hotspots: [{ promotionId: 'a' }, { promotionId: 'b' }] }];

  assert.deepEqual(resolveHotspots(pages, [{ id: 'b' }]), [
    { hotspots: [{ promotionId: 'b', promotion: { id: 'b' } }] },
  ]);
});

test('getSavingMinorUnits is exact', () => {
  assert.equal(getSavingMinorUnits({ price: '2.19', wasPrice: '2.79' }), 60);
});

test('getDiscountPercent rounds down', () => {
  assert.equal(getDiscountPercent({ price: '1.00', wasPrice: '1.99' }), 49);
});

test('getDiscountPercent is 0 without a wasPrice', () => {
  assert.equal(getDiscountPercent({ price: '1.00', wasPrice: null }), 0);
});

test('listBestPromotions orders by percentage rather than amount', () => {
  const promotions = [
    { id: 'none', price: '1.00', wasPrice: null },
    { id: 'tenth', price: '90.00', wasPrice: '100.00' },
    { id: 'half', price: '1.00', wasPrice: '2.00' },
  ];

  assert.deepEqual(
    listBestPromotions(promotions, 2).map(({ id }) => id),
    ['half', 'tenth'],
  );
});

const PROMOTIONS = [
  { label: 'Crème caramel', productName: null, brand: null, category: 'Dairy', tags: [] },
  {
    label: '2 for 1',
    productName: 'Strawberries',
    brand: 'Hill Farm',
    category: null,
    tags: ['vegan'],
  },
];

for (const [searchText, expectedLabels] of [
  [' ', ['Crème caramel', '2 for 1']],
  ['CREME', ['Crème caramel']],
  ['dai', ['Crème caramel']],
  ['strawberry', ['2 for 1']],
  ['vegan hill', ['2 for 1']],
  ['null', []],
]) {
  test(`searchPromotions matches ${JSON.stringify(expectedLabels)} for "${searchText}"`, () => {
    const labels = searchPromotions(PROMOTIONS, searchText).map(({ label }) => label);

    assert.deepEqual(labels, expectedLabels);
  });
}
