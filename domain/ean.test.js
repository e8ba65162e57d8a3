import assert from 'node:assert/strict';
import { test } from 'node:test';
import { normalizeEan } from './ean.js';

test('normalizeEan converts UPC-A to EAN-13', () => {
  assert.equal(normalizeEan('050000463916'), '0050000463916');
});

test('normalizeEan keeps EAN-8', () => {
  assert.equal(normalizeEan('96385074'), '96385074');
});

test('normalizeEan rejects a wrong check digit', () => {
  assert.equal(normalizeEan('0050000463917'), null);
});
