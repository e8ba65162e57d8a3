import assert from 'node:assert/strict';
import { test } from 'node:test';
import { computeListSaving, createItemOfferFinder } from './offers.js';

const findItemOffers = createItemOfferFinder([
  { id: 'milk', productId: 'product-1', productName: 'Whole milk 1 l', price: '1.10' },
  { id: 'cheap-milk', productId: 'product-1', productName: 'Whole milk 1 l', price: '0.99' },
  { id: 'chocolate', productId: 'product-2', productName: 'Milk chocolate', price: '1.50' },
]);

test('applies the cheapest promotion to a product', () => {
  assert.equal(findItemOffers({ productId: 'product-1' }).promotion.id, 'cheap-milk');
});

test('lists the promotions that free text asks for as candidates', () => {
  assert.deepEqual(
    findItemOffers({ text: 'milk' }).candidates.map(({ id }) => id),
    ['cheap-milk', 'milk'],
  );
});

test('applies no promotion to free text until one is chosen', () => {
  assert.equal(findItemOffers({ text: 'milk', promotionId: null }).promotion, undefined);
});

test('does not apply a chosen promotion that has ended', () => {
  assert.equal(findItemOffers({ text: 'milk', promotionId: 'ended' }).promotion, undefined);
});

test('multiplies each saving by the quantity, and counts none without a wasPrice', () => {
  const saving = computeListSaving([
    { qty: 3, promotion: { price: '0.99', wasPrice: '1.49' } },
    { qty: 2, promotion: { price: '2.19', wasPrice: null } },
  ]);

  assert.equal(saving, '1.50');
});
