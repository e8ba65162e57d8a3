import { useCallback } from 'react';
import { formatMoney } from './formatting';
import { api } from './http/api';
import { ESSENTIAL_CACHE } from './http/offlineCache';
import { useCachedQuery } from './http/useCachedQuery';

const configApi = api.injectEndpoints({
  endpoints: (build) => ({
    getConfig: build.query({ query: () => ({ url: '/config' }), extraOptions: ESSENTIAL_CACHE }),
  }),
});

const UNKNOWN_CONFIG = { features: { wallet: false, ordering: false } };

/** Returns the server's `{ currency, features: { wallet, ordering } }`. */
export function useConfig() {
  const options = { refetchOnMountOrArgChange: false };
  return useCachedQuery(configApi.endpoints.getConfig, undefined, options).data ?? UNKNOWN_CONFIG;
}

/** Returns a function that formats a decimal string in the server's currency. */
export function useMoneyFormatter() {
  const { currency } = useConfig();
  return useCallback((amount) => formatMoney(amount, currency), [currency]);
}
