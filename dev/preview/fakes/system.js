/** State: `brightnessRequestCount` and `keepAwakeRequestCount`, the requests not yet undone. */
export function createFakeDisplay(device) {
  function addRequest(stateKey) {
    device.update({ [stateKey]: device.state[stateKey] + 1 });
    return () => device.update({ [stateKey]: device.state[stateKey] - 1 });
  }
  return {
    raiseBrightness: () => addRequest('brightnessRequestCount'),
    keepAwake: () => addRequest('keepAwakeRequestCount'),
  };
}

/** State: `initialUrl`, which launched the app, and `incomingUrl`, which opens while it runs. */
export function createFakeLinks(device, apiUrl) {
  return {
    prefixes: ['bilberry://', apiUrl],
    getInitialUrl: async () => device.state.initialUrl,
    subscribe: (listener) => device.subscribe('incomingUrl', listener),
    openUrl: async (url) => device.recordCall('openUrl', url),
    openSettings: async () => device.recordCall('openSettings'),
  };
}

/** State: `isOnline`. */
export function createFakeNetwork(device) {
  return {
    subscribe(listener) {
      listener(device.state.isOnline);
      return device.subscribe('isOnline', listener);
    },
  };
}

export function createFakeSecureStorage(storage) {
  return {
    getItem: (key) => storage.getItem(`secure:${key}`),
    setItem: (key, value) => storage.setItem(`secure:${key}`, value),
    removeItem: (key) => storage.removeItem(`secure:${key}`),
  };
}
