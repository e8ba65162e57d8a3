import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createReceiptMatcher } from './receipts.js';

const matchItem = createReceiptMatcher({
  at: '2027-01-11T10:00:00Z',
  lines: [
    { desc: 'WHL MLK', productId: 'product-1', productName: 'Whole milk 1 l' },
    { desc: 'Peanut butter' },
    { desc: 'MISC', ean: '96385074' },
  ],
});

const isOnReceipt = (fields) => matchItem({ updatedAt: '2027-01-11T09:00:00Z', ...fields });

test("matches free text with a line's product name", () => {
  assert.equal(isOnReceipt({ text: 'milk' }), true);
});

test('matches an ean that is not in the catalogue', () => {
  assert.equal(isOnReceipt({ text: 'Matches', ean: '96385074' }), true);
});

test('does not match another food that contains the word', () => {
  assert.equal(isOnReceipt({ text: 'Butter' }), false);
});

test('does not match another product with the same name', () => {
  assert.equal(isOnReceipt({ text: 'Whole milk 1 l', productId: 'product-2' }), false);
});

test('does not match an item that was added after the purchase', () => {
  assert.equal(isOnReceipt({ text: 'milk', updatedAt: '2027-01-11T11:00:00Z' }), false);
});
