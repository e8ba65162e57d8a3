import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import XMLHttpRequest from 'react-native/Libraries/Network/XMLHttpRequest';

let iosRequestCount = 0;

/** Returns `{ id, url, body, timeout }` for the platform's arguments of the native `sendRequest`. */
const parseRequest = Platform.select({
  ios({ url, data, timeout }, onCreate) {
    iosRequestCount += 1;
    onCreate(iosRequestCount);
    return { id: iosRequestCount, url, body: data, timeout };
  },
  android(method, url, id, headers, body, responseType, isIncremental, timeout) {
    return { id, url, body, timeout };
  },
});

function emitResponse(id, { status, text = '', isTimedOut = false }) {
  if (status) {
    DeviceEventEmitter.emit('didReceiveNetworkResponse', [id, status, {}]);
    DeviceEventEmitter.emit('didReceiveNetworkData', [id, text]);
  }
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [id, status ? null : 'Failed', isTimedOut]);
}

/**
 * Installs React Native's XMLHttpRequest and answers each native request with `response`:
 * `{ status, text? }`, or `{ isTimedOut? }` for a failure. Returns the array of sent requests.
 */
export function mockNativeNetworking(response) {
  const requests = [];
  global.XMLHttpRequest = XMLHttpRequest;
  NativeModules.Networking.sendRequest = (...args) => {
    const request = parseRequest(...args);
    requests.push(request);
    Promise.resolve().then(() => emitResponse(request.id, response));
  };
  return requests;
}
