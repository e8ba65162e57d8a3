import { addEventListener, configure } from '@react-native-community/netinfo';

export function createNetwork(apiUrl) {
  // The default reachability address is Google's.
  configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
  });

  return {
    /**
     * Calls `listener(isOnline)` now and on each change. `isInternetReachable` is not used: Android
     * reports false on a network without internet access even if the server is on that network.
     */
    subscribe: (listener) => addEventListener((state) => listener(state.isConnected !== false)),
  };
}
