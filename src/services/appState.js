import { AppState } from 'react-native';

export const appState = {
  /** Calls `listener(isForeground)`. On iOS, a system prompt over the app also gives false. */
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state === 'active'),
    );
    return () => subscription.remove();
  },
};
