import { rememberEnhancer } from 'redux-remember';

export const STORAGE_KEY_PREFIX = 'bilberry:';

/**
 * Returns the store enhancer that keeps each of `persistedSlices`, `{ slice, migrations? }`, under
 * its own key as `{ version, state }`. Versions start at 1, and `migrations[n - 1]` converts the
 * state of version n to the next. An unreadable key resets only its own slice.
 */
export function createPersistenceEnhancer(storage, persistedSlices) {
  const migrationsByName = Object.fromEntries(
    persistedSlices.map(({ slice, migrations = [] }) => [slice.name, migrations]),
  );

  function serializeSlice(state, name) {
    return JSON.stringify({ version: migrationsByName[name].length + 1, state });
  }

  function deserializeSlice(json, name) {
    try {
      const { version, state } = JSON.parse(json);
      return migrationsByName[name]
        .slice(version - 1)
        .reduce((oldState, migrateState) => migrateState(oldState), state);
    } catch (error) {
      console.warn(`Stored slice "${name}" is unreadable and was reset: ${error.message}`);
      return undefined;
    }
  }

  const driver = {
    getItem: (key) => storage.getItem(key).catch(() => null),
    setItem: (key, value) => storage.setItem(key, value),
  };
  return rememberEnhancer(driver, Object.keys(migrationsByName), {
    prefix: STORAGE_KEY_PREFIX,
    serialize: serializeSlice,
    unserialize: deserializeSlice,
  });
}
