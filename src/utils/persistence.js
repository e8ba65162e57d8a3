import { rememberEnhancer } from 'redux-remember';

export const STORAGE_KEY_PREFIX = 'bilberry:';

// The library's default, a throttle, reads the wall clock and stalls if that is set back.
const PERSISTENCE_DEBOUNCE_MS = 10;

/**
 * The most characters of JSON that each growing slice stores. Android's AsyncStorage holds 6 MB in
 * total and reads at most 2 MB per key.
 */
export const MAX_STORED_LENGTHS = {
  essentialCache: 300_000,
  browsingCache: 700_000,
  listCache: 800_000,
  offlineRecipeLibrary: 600_000,
};

/** Returns the leading `records` whose JSON has at most `maxLength` characters in total. */
export function limitByJsonLength(records, maxLength) {
  let totalLength = 0;
  return records.filter((record) => {
    totalLength += JSON.stringify(record).length;
    return totalLength <= maxLength;
  });
}

function serializeSlice(state, { migrations = [], limitState }) {
  return JSON.stringify({ version: migrations.length + 1, state: limitState?.(state) ?? state });
}

function deserializeSlice(json, { slice, migrations = [] }) {
  try {
    const { version, state } = JSON.parse(json);
    return migrations
      .slice(version - 1)
      .reduce((oldState, migrateState) => migrateState(oldState), state);
  } catch (error) {
    console.warn(`Stored slice "${slice.name}" is unreadable and was reset: ${error.message}`);
    return undefined;
  }
}

/**
 * Returns the store enhancer that keeps each of `persistedSlices` under its own key as
 * `{ version, state }`. An unreadable key resets only its own slice. Beside its `slice`, an entry
 * may have:
 * - `migrations`: versions start at 1, and `migrations[n - 1]` converts version n to the next.
 * - `limitState(state)`: returns the part of the state that fits in storage.
 */
export function createPersistenceEnhancer(storage, persistedSlices) {
  const entriesByName = Object.fromEntries(
    persistedSlices.map((entry) => [entry.slice.name, entry]),
  );
  const driver = {
    getItem: (key) => storage.getItem(key).catch(() => null),
    setItem: (key, value) => storage.setItem(key, value),
  };
  return rememberEnhancer(driver, Object.keys(entriesByName), {
    prefix: STORAGE_KEY_PREFIX,
    persistDebounce: PERSISTENCE_DEBOUNCE_MS,
    serialize: (state, name) => serializeSlice(state, entriesByName[name]),
    unserialize: (json, name) => deserializeSlice(json, entriesByName[name]),
  });
}
