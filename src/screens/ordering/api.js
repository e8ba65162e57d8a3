import { api } from '../../utils/http/api';

const orderingApi = api.injectEndpoints({
  endpoints: (build) => ({
    createOrderingSession: build.mutation({
      query: (orderId) => ({ method: 'POST', url: '/orders/session', data: { orderId } }),
    }),
  }),
});

export const { useCreateOrderingSessionMutation } = orderingApi;
