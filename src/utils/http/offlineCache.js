import { createSlice } from '@reduxjs/toolkit';
import { isSessionEnd } from '../session/slice';

function keepFirstPage(data) {
  if (!data?.pageParams) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/**
 * Creates a slice with the last result of each query whose endpoint has
 * `extraOptions: { offlineCache: name }`. Entries are newest first, and the oldest are dropped when
 * their JSON exceeds `maxLength` characters.
 */
function createCacheSlice(name, maxLength) {
  function isCacheableResult({ meta }) {
    return meta?.requestStatus === 'fulfilled' && meta.baseQueryMeta?.offlineCache === name;
  }

  function storeResult(entries, { payload, meta }) {
    const key = meta.arg.queryCacheKey;
    const oldIndex = entries.findIndex((entry) => entry.key === key);
    if (oldIndex >= 0) entries.splice(oldIndex, 1);

    const data = keepFirstPage(payload);
    const { length } = JSON.stringify(data);
    if (length > maxLength) return;
    entries.unshift({ key, data, length, receivedAt: meta.fulfilledTimeStamp });

    let totalLength = entries.reduce((sum, entry) => sum + entry.length, 0);
    while (totalLength > maxLength) totalLength -= entries.pop().length;
  }

  function isNotFoundResult({ meta, payload }) {
    return meta?.requestStatus === 'rejected' && payload?.status === 404 && !payload.isRetryable;
  }

  return createSlice({
    name,
    initialState: [],
    reducers: {},
    extraReducers: (builder) =>
      builder
        .addMatcher(isCacheableResult, storeResult)
        .addMatcher(isNotFoundResult, (entries, { meta }) =>
          entries.filter((entry) => entry.key !== meta.arg.queryCacheKey),
        )
        .addMatcher(isSessionEnd, () => []),
  });
}

// Android's AsyncStorage holds 6 MB in total and reads at most 2 MB per key. There are two caches so
// that browsing cannot evict what the shopper needs at the checkout.
export const essentialCacheSlice = createCacheSlice('essentialCache', 300_000);
export const browsingCacheSlice = createCacheSlice('browsingCache', 700_000);

/** `extraOptions` for small results that must open offline, such as the card and tickets. */
export const ESSENTIAL_CACHE = { offlineCache: essentialCacheSlice.name };
/** `extraOptions` for results that are kept while there is room. */
export const BROWSING_CACHE = { offlineCache: browsingCacheSlice.name };

export function selectCacheEntry(state, key) {
  const hasKey = (entry) => entry.key === key;
  return state.essentialCache.find(hasKey) ?? state.browsingCache.find(hasKey);
}
