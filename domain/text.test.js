import assert from 'node:assert/strict';
import { test } from 'node:test';
import { containsWordPrefixes, containsWords, listWordForms, normalizeText } from './text.js';

for (const [text, expected] of [
  ['Zürich', 'zurich'],
  [' St. Gallen ', 'st gallen'],
  ['Masło', 'maslo'],
  ['Weißbier', 'weissbier'],
  ['Sainsbury’s', 'sainsburys'],
  ['Молоко 3%', 'молоко 3'],
]) {
  test(`normalizeText converts "${text}" to "${expected}"`, () => {
    assert.equal(normalizeText(text), expected);
  });
}

test('containsWords ignores plurals', () => {
  assert.equal(containsWords('2 large eggs', 'egg'), true);
});

test('containsWords rejects a substring of a word', () => {
  assert.equal(containsWords('eggplant', 'egg'), false);
});

test('containsWords rejects a phrase without words', () => {
  assert.equal(containsWords('milk', '!'), false);
});

test('containsWordPrefixes accepts prefixes in any order', () => {
  assert.equal(containsWordPrefixes('Caffè latte', 'lat caf'), true);
});

test('listWordForms adds the singular of a plural', () => {
  assert.deepEqual(listWordForms('loaves'), ['loaves', 'loaf']);
});
