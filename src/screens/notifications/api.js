import { api, CURSOR_PAGING, getPagedItems } from '../../utils/http/api';
import { BROWSING_CACHE } from '../../utils/http/offlineCache';
import { useCachedQuery } from '../../utils/http/useCachedQuery';

/** Shows the cached notifications that satisfy `isSelected` as read, unless the request fails. */
function markCachedRead({ dispatch, queryFulfilled }, isSelected) {
  const patch = dispatch(
    api.util.updateQueryData('getInbox', undefined, (inbox) => {
      for (const notification of getPagedItems(inbox)) {
        if (notification.isRead || !isSelected(notification)) continue;
        notification.isRead = true;
        inbox.pages[0].unreadCount -= 1;
      }
    }),
  );
  queryFulfilled.catch(patch.undo);
}

export const notificationsApi = api
  .enhanceEndpoints({ addTagTypes: ['Inbox', 'NotificationPreferences'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getInbox: build.infiniteQuery({
        query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
        infiniteQueryOptions: CURSOR_PAGING,
        providesTags: ['Inbox'],
        extraOptions: BROWSING_CACHE,
      }),
      markNotificationRead: build.mutation({
        query: (id) => ({ method: 'POST', url: `/notifications/${id}/read` }),
        onQueryStarted: (id, lifecycle) =>
          markCachedRead(lifecycle, (notification) => notification.id === id),
        invalidatesTags: ['Inbox'],
      }),
      markInboxRead: build.mutation({
        query: (until) => ({ method: 'POST', url: '/notifications/read', data: { until } }),
        onQueryStarted: (until, lifecycle) =>
          markCachedRead(lifecycle, (notification) => notification.createdAt <= until),
        invalidatesTags: ['Inbox'],
      }),
      getNotificationPreferences: build.query({
        query: () => ({ url: '/me/notification-preferences' }),
        providesTags: ['NotificationPreferences'],
        extraOptions: BROWSING_CACHE,
      }),
      updateNotificationPreferences: build.mutation({
        query: (changes) => ({ method: 'PUT', url: '/me/notification-preferences', data: changes }),
        onQueryStarted(changes, { dispatch, queryFulfilled }) {
          const patch = dispatch(
            api.util.updateQueryData('getNotificationPreferences', undefined, (preferences) => {
              Object.assign(preferences, changes);
            }),
          );
          queryFulfilled.catch(patch.undo);
        },
        invalidatesTags: (preferences) => (preferences ? ['NotificationPreferences'] : []),
      }),
      updatePushToken: build.mutation({
        query: (pushToken) => ({ method: 'PUT', url: '/me/push-token', data: { pushToken } }),
      }),
    }),
  });

export const {
  useMarkInboxReadMutation,
  useMarkNotificationReadMutation,
  useUpdateNotificationPreferencesMutation,
  useUpdatePushTokenMutation,
  useLazyGetNotificationPreferencesQuery,
} = notificationsApi;

/** Returns `{ query, notifications, unreadCount }`. */
export function useInbox(options) {
  const query = useCachedQuery(notificationsApi.endpoints.getInbox, undefined, options);
  const unreadCount = query.data?.pages[0].unreadCount ?? 0;
  return { query, notifications: getPagedItems(query.data), unreadCount };
}

export function useNotificationPreferences() {
  return useCachedQuery(notificationsApi.endpoints.getNotificationPreferences);
}
