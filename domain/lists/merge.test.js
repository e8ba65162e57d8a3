import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { normalizeListItem } from './items.js';
import { mergeListChanges } from './merge.js';

const NOW = new Date('2027-01-11T10:00:00Z');

/** `offsetSeconds` is the distance of `updatedAt` from NOW. */
function buildChange(id, offsetSeconds, fields) {
  const updatedAt = new Date(NOW.getTime() + offsetSeconds * 1000).toISOString();
  return normalizeListItem({ id, isNew: true, text: 'Milk', updatedAt, ...fields });
}

/** Merges each of `changes` in its own sync, and returns the last result. */
function mergeInOrder(...changes) {
  const storedItems = new Map();
  let result;
  for (const change of changes) {
    result = mergeListChanges([...storedItems.values()], [change], { editorId: 'anna', now: NOW });
    for (const item of result.changedItems) storedItems.set(item.id, item);
  }
  return result;
}

test('gives one item the same state for any order and repetition of its changes', () => {
  const addition = buildChange('a', 0);
  const fields = fc.record({
    qty: fc.integer({ min: 1, max: 3 }),
    done: fc.boolean(),
    deleted: fc.boolean(),
  });
  const change = fc.tuple(fc.nat(2), fields).map((values) => buildChange('a', ...values));

  fc.assert(
    fc.property(fc.array(change, { minLength: 1 }), (changes) => {
      const reorderedChanges = [...changes, ...changes].reverse();
      assert.deepEqual(
        mergeInOrder(addition, ...reorderedChanges).items,
        mergeInOrder(addition, ...changes).items,
      );
    }),
    { seed: 1 },
  );
});

test('accepts an updatedAt exactly 5 s ahead', () => {
  assert.deepEqual(mergeInOrder(buildChange('a', 5)).rejectedChanges, []);
});

test('rejects an updatedAt more than 5 s ahead', () => {
  assert.deepEqual(mergeInOrder(buildChange('a', 5.001)).rejectedChanges, [
    { id: 'a', errorCode: 'CLOCK_SKEW' },
  ]);
});

test('merges a duplicate with the higher quantity and both notes', () => {
  const { items } = mergeInOrder(
    buildChange('a', 0, { qty: 3, note: 'Organic' }),
    buildChange('b', 1, { qty: 2, note: '2 l' }),
  );

  assert.deepEqual(
    items.map(({ id, qty, note }) => [id, qty, note]),
    [['a', 3, 'Organic; 2 l']],
  );
});

test('reopens a done item for a later duplicate', () => {
  const { items } = mergeInOrder(buildChange('a', 0, { done: true }), buildChange('b', 1));

  assert.equal(items[0].done, false);
});

test('keeps an item done for a duplicate from before the tick', () => {
  const { items } = mergeInOrder(buildChange('a', 1, { done: true }), buildChange('b', 0));

  assert.equal(items[0].done, true);
});

test('keeps the surviving item when its merged duplicate is deleted', () => {
  const { items } = mergeInOrder(
    buildChange('a', 0),
    buildChange('b', 1),
    buildChange('b', 2, { deleted: true }),
  );

  assert.equal(items[0].id, 'a');
});

test('merges an item that is renamed to the text of another', () => {
  const { items } = mergeInOrder(
    buildChange('a', 0),
    buildChange('b', 0, { text: 'Mlik' }),
    buildChange('b', 1),
  );

  assert.equal(items.length, 1);
});
