// Node allocates small Buffers in shared 8 KB blocks, which one entry can keep alive.
const MIN_ENTRY_BYTES = 4096;

function countBytes(key, value) {
  return Math.max(key.length + value.length, MIN_ENTRY_BYTES);
}

/** Holds strings or Buffers, and evicts the least recently used beyond `maxByteCount`. */
export function createLruCache(maxByteCount) {
  // A Map iterates in order of insertion, so the first key is the least recently used.
  const valuesByKey = new Map();
  let byteCount = 0;

  function deleteValue(key) {
    byteCount -= countBytes(key, valuesByKey.get(key));
    valuesByKey.delete(key);
  }

  function setValue(key, value) {
    if (valuesByKey.has(key)) deleteValue(key);
    valuesByKey.set(key, value);
    byteCount += countBytes(key, value);
    while (byteCount > maxByteCount) deleteValue(valuesByKey.keys().next().value);
  }

  function getValue(key) {
    const value = valuesByKey.get(key);
    if (value !== undefined) setValue(key, value);
    return value;
  }

  return { get: getValue, set: setValue };
}
