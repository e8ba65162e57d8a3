import { addEventListener, configure, refresh } from '@react-native-community/netinfo';
import { appState } from './appState';

// By default the library polls a Google address to compute `isInternetReachable`.
configure({ reachabilityShouldRun: () => false });

export const network = {
  /**
   * Calls `listener(isOnline)` now and on each change. `isInternetReachable` is not used: Android
   * reports false on a network without internet access even if the server is on that network.
   */
  subscribe(listener) {
    const unsubscribeFromNetwork = addEventListener((state) =>
      listener(state.isConnected !== false),
    );
    // iOS sends no event for a change that happened while the app was in the background.
    const unsubscribeFromAppState = appState.subscribe((isForeground) => {
      if (isForeground) refresh();
    });
    return () => {
      unsubscribeFromNetwork();
      unsubscribeFromAppState();
    };
  },
};
