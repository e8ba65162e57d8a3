/** Enough time for pending responses to arrive and for the debounced write that follows them. */
export const PERSISTENCE_DELAY_MS = 100;

export function createMemoryStorage(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    getItem: async (key) => entries.get(key) ?? null,
    setItem: async (key, value) => entries.set(key, value),
    removeItem: async (key) => entries.delete(key),
  };
}
