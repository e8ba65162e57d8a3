import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { api } from './api';
import {
  BROWSING_CACHE,
  browsingCacheSlice,
  ESSENTIAL_CACHE,
  essentialCacheSlice,
  listCachedResults,
  selectCacheEntry,
  updateCachedResult,
} from './offlineCache';

api.injectEndpoints({
  endpoints: (build) => ({
    getStore: build.query({ query: (id) => ({ url: `/stores/${id}` }) }),
    getStores: build.query({ query: () => ({ url: '/stores' }) }),
  }),
});

/** Returns the state after each `[endpointName, queryArgs, cache, result]` of `writes`. */
function applyWrites(writes) {
  const store = configureStore({
    reducer: combineSlices(essentialCacheSlice, browsingCacheSlice),
  });
  for (const [endpointName, queryArgs, cache, result] of writes) {
    store.dispatch(updateCachedResult({ endpointName, queryArgs, cache }, () => result));
  }
  return store.getState();
}

test('a result stored in one cache replaces its copy in the other', () => {
  const state = applyWrites([
    ['getStore', 1, ESSENTIAL_CACHE, 'old'],
    ['getStore', 1, BROWSING_CACHE, 'new'],
  ]);

  expect(selectCacheEntry(state, 'getStore(1)').data).toBe('new');
});

test("listCachedResults returns only the endpoint's results, newest first", () => {
  const state = applyWrites([
    ['getStore', 1, BROWSING_CACHE, 'first'],
    ['getStores', 1, BROWSING_CACHE, 'other'],
    ['getStore', 2, BROWSING_CACHE, 'second'],
  ]);

  expect(listCachedResults(state, [{ name: 'getStore' }])).toEqual(['second', 'first']);
});

test('counts the keys towards the limit and drops the oldest entry', () => {
  const state = applyWrites([
    ['getStore', 'a'.repeat(400_000), BROWSING_CACHE, 'first'],
    ['getStore', 'b'.repeat(400_000), BROWSING_CACHE, 'second'],
  ]);

  expect(listCachedResults(state, [{ name: 'getStore' }])).toEqual(['second']);
});
