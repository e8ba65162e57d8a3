import { createAction, createSlice } from '@reduxjs/toolkit';
import { defaultSerializeQueryArgs } from '@reduxjs/toolkit/query/react';
import { MAX_STORED_LENGTHS } from '../persistence';
import { isSessionEnd } from '../session/slice';
import { api } from './api';
import { isNotFoundError } from './errors';

const resultUpdated = createAction('offlineCache/resultUpdated');

/** Returns `{ offlineCache, key, result, receivedAt }` if `action` carries a result to cache. */
function readCacheWrite(action) {
  if (resultUpdated.match(action)) return action.payload;
  const { meta, payload: result } = action;
  const offlineCache = meta?.requestStatus === 'fulfilled' && meta.baseQueryMeta?.offlineCache;
  if (!offlineCache) return undefined;
  return { offlineCache, key: meta.arg.queryCacheKey, result, receivedAt: meta.fulfilledTimeStamp };
}

function keepFirstPage(data) {
  if (!data?.pageParams) return data;
  return { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) };
}

/**
 * Creates a slice with the last result of each query whose endpoint has
 * `extraOptions: { offlineCache: name }`. Entries are newest first, and the oldest are dropped when
 * their JSON exceeds the slice's limit.
 */
function createCacheSlice(name) {
  const maxLength = MAX_STORED_LENGTHS[name];

  function storeResult(entries, action) {
    const { offlineCache, key, result, receivedAt } = readCacheWrite(action);
    const oldIndex = entries.findIndex((entry) => entry.key === key);
    if (oldIndex >= 0) entries.splice(oldIndex, 1);
    if (offlineCache !== name) return;

    const newEntry = { key, data: keepFirstPage(result), receivedAt };
    const { length } = JSON.stringify(newEntry);
    if (length > maxLength) return;
    entries.unshift({ ...newEntry, length });

    let totalLength = entries.reduce((sum, entry) => sum + entry.length, 0);
    while (totalLength > maxLength) totalLength -= entries.pop().length;
  }

  function isNotFoundResult({ meta, payload }) {
    return meta?.requestStatus === 'rejected' && isNotFoundError(payload);
  }

  return createSlice({
    name,
    initialState: [],
    reducers: {},
    extraReducers: (builder) =>
      builder
        .addMatcher((action) => readCacheWrite(action) !== undefined, storeResult)
        .addMatcher(isNotFoundResult, (entries, { meta }) =>
          entries.filter((entry) => entry.key !== meta.arg.queryCacheKey),
        )
        .addMatcher(isSessionEnd, () => []),
  });
}

// There are two caches so that browsing cannot evict what the shopper needs at the checkout.
export const essentialCacheSlice = createCacheSlice('essentialCache');
export const browsingCacheSlice = createCacheSlice('browsingCache');

/** `extraOptions` for small results that must open offline, such as the card and tickets. */
export const ESSENTIAL_CACHE = { offlineCache: essentialCacheSlice.name };
/** `extraOptions` for results that are kept while there is room. */
export const BROWSING_CACHE = { offlineCache: browsingCacheSlice.name };

export function selectCacheEntry(state, key) {
  const hasKey = (entry) => entry.key === key;
  return state.essentialCache.find(hasKey) ?? state.browsingCache.find(hasKey);
}

/** Returns the results of `endpoints` in the browsing cache, for any arguments, newest first. */
export function listCachedResults(state, endpoints) {
  return state.browsingCache
    .filter(({ key }) => endpoints.some((endpoint) => key.startsWith(`${endpoint.name}(`)))
    .map((entry) => entry.data);
}

/**
 * Returns a thunk that replaces a query's result, in memory and in `cache`, with
 * `computeResult(cachedResult)`. A write's response then opens offline without a further read.
 */
export function updateCachedResult({ endpointName, queryArgs, cache }, computeResult) {
  return (dispatch, getState) => {
    const key = defaultSerializeQueryArgs({ endpointName, queryArgs });
    const result = computeResult(selectCacheEntry(getState(), key)?.data);
    dispatch(resultUpdated({ ...cache, key, result, receivedAt: Date.now() }));
    dispatch(api.util.upsertQueryEntries([{ endpointName, arg: queryArgs, value: result }]));
  };
}
