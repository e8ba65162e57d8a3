import { listStoresByIds } from './queries.js';
import { addUtcOffsets } from './utcOffsets.js';

const MAX_CACHE_BYTES = 32 * 1024 * 1024;
const MS_PER_DAY = 86_400_000;

/**
 * Creates a function that returns the JSON of stores as Buffers. Loading and serialising 30 stores
 * costs several times more than finding them, so a store's JSON is reused while PostgreSQL reports
 * the same `revision` and until the UTC date, on which `utcOffsets` depend, changes.
 */
export function createStoreJsonLoader({ db, clock }) {
  let cache;

  /** `references` is an array of `{ id, revision }`. */
  return async function loadStoreJson(references, serializeStore) {
    const now = clock.now();
    const utcDay = Math.floor(now / MS_PER_DAY);
    if (cache?.utcDay !== utcDay || cache.byteCount > MAX_CACHE_BYTES) {
      cache = { jsonByRevision: new Map(), byteCount: 0, utcDay };
    }
    // Another request may replace `cache` while this one waits for PostgreSQL.
    const currentCache = cache;

    const cachedItems = references.map(({ revision }) => currentCache.jsonByRevision.get(revision));
    const missingIds = references.filter((_, index) => !cachedItems[index]).map(({ id }) => id);
    if (missingIds.length === 0) return cachedItems;

    const jsonById = new Map();
    for (const store of await listStoresByIds(db, missingIds)) {
      const json = Buffer.from(serializeStore(addUtcOffsets(store, now)));
      jsonById.set(store.id, json);
      currentCache.jsonByRevision.set(store.revision, json);
      currentCache.byteCount += json.length;
    }
    return references.map(({ id }, index) => cachedItems[index] ?? jsonById.get(id));
  };
}
