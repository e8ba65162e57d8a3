import { api } from '../../utils/http/api';
import { ESSENTIAL_CACHE, updateCachedResult } from '../../utils/http/offlineCache';
import { useCachedQuery } from '../../utils/http/useCachedQuery';
import { usePollingOptions } from '../../utils/http/usePollingOptions';

function storeBooking(booking) {
  return updateCachedResult({ endpointName: 'getBookings', cache: ESSENTIAL_CACHE }, (result) => ({
    items: [booking, ...(result?.items ?? []).filter(({ id }) => id !== booking.id)],
  }));
}

/** Refetches after a failure too, since a refusal means that the slots or bookings are stale. */
async function applyBookingResponse(argument, { dispatch, queryFulfilled }) {
  const response = await queryFulfilled.catch(() => null);
  if (response) dispatch(storeBooking(response.data));
  dispatch(api.util.invalidateTags(['Queue']));
}

const queueApi = api.enhanceEndpoints({ addTagTypes: ['Queue'] }).injectEndpoints({
  endpoints: (build) => ({
    getQueueSlots: build.query({
      query: (storeId) => ({ url: `/stores/${encodeURIComponent(storeId)}/queue-slots` }),
      providesTags: ['Queue'],
    }),
    getBookings: build.query({
      query: () => ({ url: '/queue-bookings' }),
      providesTags: ['Queue'],
      extraOptions: ESSENTIAL_CACHE,
    }),
    createBooking: build.mutation({
      query: ({ id, slotId }) => ({ method: 'POST', url: '/queue-bookings', data: { id, slotId } }),
      onQueryStarted: applyBookingResponse,
    }),
    cancelBooking: build.mutation({
      query: (bookingId) => ({
        method: 'POST',
        url: `/queue-bookings/${bookingId}/cancel`,
        data: {},
      }),
      onQueryStarted: applyBookingResponse,
    }),
  }),
});

export const { useCreateBookingMutation, useCancelBookingMutation } = queueApi;

export function useQueueSlots(storeId) {
  return queueApi.useGetQueueSlotsQuery(storeId, usePollingOptions());
}

export function useBookings() {
  return useCachedQuery(queueApi.endpoints.getBookings, undefined, usePollingOptions());
}
