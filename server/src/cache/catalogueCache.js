import { memoize } from 'es-toolkit/function';
import { LRUCache } from 'lru-cache';
import { findCatalogueRevision } from './queries.js';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;
// Node allocates small Buffers in shared blocks, which one entry can keep alive.
const MIN_ENTRY_BYTES = 4096;

function createCache() {
  return new LRUCache({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (value, key) => Math.max(key.length + value.length, MIN_ENTRY_BYTES),
  });
}

// One cache per database client.
const getCache = memoize(createCache, { cache: new WeakMap() });

/**
 * Returns the string or Buffer of `loadValue`, which may depend only on `key` and on the tables of
 * migration 0015: stores, products, promotions and flyers. Every call first asks PostgreSQL for
 * their revision, so a value is never older than the call, whichever process wrote last.
 */
export async function loadCachedValue(db, key, loadValue) {
  const { revision } = await findCatalogueRevision(db);
  const cache = getCache(db);
  const revisionKey = `${revision} ${key}`;
  let value = cache.get(revisionKey);
  if (value === undefined) {
    value = await loadValue();
    cache.set(revisionKey, value);
  }
  return value;
}

/** Sends the body of `loadBody` through `loadCachedValue`, serialised by the route's schema. */
export async function sendCachedJson(reply, { db, key }, loadBody) {
  const loadJson = async () => Buffer.from(reply.serialize(await loadBody()));
  const json = await loadCachedValue(db, key, loadJson);
  return reply.type('application/json; charset=utf-8').send(json);
}
