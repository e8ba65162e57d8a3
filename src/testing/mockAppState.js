import { AppState } from 'react-native';

/** Returns `emitAppState(state)`, which calls the current listeners of React Native's AppState. */
export function mockAppState() {
  const listeners = new Set();
  AppState.addEventListener.mockImplementation((eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return function emitAppState(state) {
    for (const listener of [...listeners]) listener(state);
  };
}
