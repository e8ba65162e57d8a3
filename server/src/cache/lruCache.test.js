import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createLruCache } from './lruCache.js';

const VALUE = 'x'.repeat(9000);

function createFullCache() {
  const cache = createLruCache(20_000);
  cache.set('first', VALUE);
  cache.set('second', VALUE);
  return cache;
}

function listCachedKeys(cache) {
  return ['first', 'second', 'third'].filter((key) => cache.get(key) !== undefined);
}

test('evicts the least recently used value when maxByteCount is exceeded', () => {
  const cache = createFullCache();
  cache.get('first');

  cache.set('third', VALUE);

  assert.deepEqual(listCachedKeys(cache), ['first', 'third']);
});

test('counts the bytes of a replaced value once', () => {
  const cache = createFullCache();

  cache.set('second', VALUE);

  assert.deepEqual(listCachedKeys(cache), ['first', 'second']);
});

test('does not keep a value that is larger than maxByteCount', () => {
  const cache = createLruCache(8000);

  cache.set('first', VALUE);

  assert.deepEqual(listCachedKeys(cache), []);
});
