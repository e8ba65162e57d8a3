import { api } from '../../utils/http/api';
import { ESSENTIAL_CACHE } from '../../utils/http/offlineCache';

export const walletApi = api
  .enhanceEndpoints({ addTagTypes: ['WalletCards', 'Payments'] })
  .injectEndpoints({
    endpoints: (build) => ({
      getWalletCards: build.query({
        query: () => ({ url: '/wallet/cards' }),
        providesTags: ['WalletCards'],
        extraOptions: ESSENTIAL_CACHE,
      }),
      createCardSetup: build.mutation({
        query: (returnUrl) => ({ method: 'POST', url: '/wallet/card-setups', data: { returnUrl } }),
      }),
      addWalletCard: build.mutation({
        query: (providerToken) => ({
          method: 'POST',
          url: '/wallet/cards',
          data: { providerToken },
        }),
        invalidatesTags: ['WalletCards'],
      }),
      setDefaultCard: build.mutation({
        query: (cardId) => ({ method: 'PUT', url: '/wallet/default-card', data: { cardId } }),
        invalidatesTags: ['WalletCards'],
      }),
      removeWalletCard: build.mutation({
        query: (cardId) => ({ method: 'DELETE', url: `/wallet/cards/${cardId}` }),
        invalidatesTags: ['WalletCards'],
      }),
      getPayments: build.query({
        query: () => ({ url: '/wallet/payments' }),
        providesTags: ['Payments'],
        extraOptions: ESSENTIAL_CACHE,
      }),
      createPayToken: build.mutation({
        query: (cardId) => ({ method: 'POST', url: '/wallet/pay-token', data: { cardId } }),
      }),
      getPayToken: build.query({
        query: (id) => ({ url: `/wallet/pay-tokens/${id}` }),
        providesTags: ['Payments'],
      }),
    }),
  });

export const {
  useAddWalletCardMutation,
  useCreateCardSetupMutation,
  useCreatePayTokenMutation,
  useRemoveWalletCardMutation,
  useSetDefaultCardMutation,
} = walletApi;
