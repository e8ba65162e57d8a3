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

    const jsonById = new Map(
      references.map(({ id, revision }) => [id, currentCache.jsonByRevision.get(revision)]),
    );
    const missingIds = references.map(({ id }) => id).filter((id) => !jsonById.get(id));
    const stores = missingIds.length > 0 ? await listStoresByIds(db, missingIds) : [];
    for (const store of stores) {
      const json = Buffer.from(serializeStore(addUtcOffsets(store, now)));
      jsonById.set(store.id, json);
      currentCache.jsonByRevision.set(store.revision, json);
      currentCache.byteCount += json.length;
    }
    return [...jsonById.values()];
  };
}
