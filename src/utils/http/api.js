import { createApi } from '@reduxjs/toolkit/query/react';
import { sendRequest } from './baseQuery';

/** Features add their endpoints with `api.enhanceEndpoints({ addTagTypes }).injectEndpoints`. */
export const api = createApi({
  baseQuery: sendRequest,
  // By default, one slow request delays the invalidation of every other query.
  invalidationBehavior: 'immediately',
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The `infiniteQueryOptions` of a paged collection. Send `pageParam` as the `cursor` parameter. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: (lastPage) => lastPage.nextCursor,
};

/** Returns the items of all pages in the `data` of an infinite query, or undefined without data. */
export function getPagedItems(data) {
  return data?.pages.flatMap((page) => page.items);
}
