const DEFAULT_STATE = {
  isOnline: true,
  isForeground: true,
  brightnessRequestCount: 0,
  keepAwakeRequestCount: 0,
};

/**
 * Holds the state that the fake services read and the calls that they record. Each fake documents
 * its own state keys. In the preview, the console reaches it as `fakeDevice`.
 */
export function createFakeDevice(initialState) {
  const state = { ...DEFAULT_STATE, ...initialState };
  const subscriptions = new Set();
  const calls = [];

  return {
    state,
    /** Merges `changes` into `state` and calls the listeners of those keys, even for equal values. */
    update(changes) {
      Object.assign(state, changes);
      for (const { key, listener } of [...subscriptions]) {
        if (key in changes) listener(changes[key]);
      }
    },
    subscribe(key, listener) {
      const subscription = { key, listener };
      subscriptions.add(subscription);
      return () => {
        subscriptions.delete(subscription);
      };
    },
    recordCall(name, argument) {
      calls.push({ name, argument });
    },
    /** Returns the argument of each recorded call of `name`. */
    getCalls: (name) => calls.filter((call) => call.name === name).map((call) => call.argument),
  };
}
