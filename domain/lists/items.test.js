import assert from 'node:assert/strict';
import { test } from 'node:test';
import { applyRepeatedAddition, isSameListItem, normalizeListItem, sanitizeLine } from './items.js';

const buildItem = (fields) => normalizeListItem({ text: 'Milk', ...fields });

test('treats texts that differ in case, accents and plurals as the same item', () => {
  assert.equal(isSameListItem({ text: 'Jalapeños' }, { text: 'jalapeno' }), true);
});

test('treats two products with one name as different items', () => {
  assert.equal(isSameListItem(buildItem({ productId: 'a' }), buildItem({ productId: 'b' })), false);
});

test('treats texts that differ only in an emoji as different items', () => {
  assert.equal(isSameListItem({ text: '🍎 juice' }, { text: '🍊 juice' }), false);
});

test('raises the quantity of a repeated addition to at most 99', () => {
  assert.equal(applyRepeatedAddition(buildItem({ qty: 98 }), buildItem({ qty: 5 })).qty, 99);
});

test('reopens a done item with the quantity of the addition', () => {
  const { done, qty } = applyRepeatedAddition(buildItem({ qty: 6, done: true }), buildItem());

  assert.deepEqual({ done, qty }, { done: false, qty: 1 });
});

test('does not repeat the note of a repeated addition', () => {
  const item = buildItem({ note: '600 g · for Soup' });

  assert.equal(applyRepeatedAddition(item, item).note, '600 g · for Soup');
});

test('keeps the amounts of two recipes even if they are equal', () => {
  const [item, addition] = ['200 g · for Soup', '200 g · for Pie'].map((note) =>
    buildItem({ note }),
  );

  assert.equal(applyRepeatedAddition(item, addition).note, '200 g · for Soup; 200 g · for Pie');
});

test('removes control characters and lone surrogates from a line', () => {
  assert.equal(sanitizeLine(' Oat\0\nmilk\ud83d ', 20), 'Oat milk');
});

test('truncates a line between code points', () => {
  assert.equal(sanitizeLine('🍎🍊🍋', 2), '🍎🍊');
});
