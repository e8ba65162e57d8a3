import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupItemsByAisle } from './aisles.js';

const ITEMS = [null, 'Pantry', 'Dairy', 'Bakery', 'Fruit', 'Dairy'].map((category) => ({
  category,
}));

const listCategories = (categoryOrder) =>
  groupItemsByAisle(ITEMS, categoryOrder).map(({ category }) => category);

test("puts the store's categories first, in its order and ignoring case", () => {
  assert.deepEqual(listCategories(['fruit', 'Dairy']), [
    'Fruit',
    'Dairy',
    'Bakery',
    'Pantry',
    'Other',
  ]);
});

test('sorts alphabetically with Other last when there is no categoryOrder', () => {
  assert.deepEqual(listCategories(), ['Bakery', 'Dairy', 'Fruit', 'Pantry', 'Other']);
});
