import { version } from '../../../package.json';
import { createFakeAuthenticationPrompt } from './authenticationPrompt';
import { createFakeBarcodeScanner } from './barcodeScanner';
import { createFakeBrowser } from './browser';
import { createFakeImagePicker } from './imagePicker';
import { createFakeLocation } from './location';
import { createFakeMapView } from './MapView';
import { createFakePushService } from './push';
import { createFakeSharing } from './sharing';
import { createFakeStoreReview } from './storeReview';
import {
  createFakeDisplay,
  createFakeLinks,
  createFakeNetwork,
  createFakeSecureStorage,
} from './system';
import { createFakeWebView } from './WebView';

/** Returns the counterpart of `createDeviceServices`, with every capability backed by `device`. */
export function createFakeServices({ device, apiUrl, http, socket, storage }) {
  const createRecorder = (name) => async (argument) => device.recordCall(name, argument);
  const createObservable = (stateKey) => ({
    subscribe: (listener) => device.subscribe(stateKey, listener),
  });

  return {
    apiUrl,
    appVersion: version,
    appState: createObservable('isForeground'),
    authenticationPrompt: createFakeAuthenticationPrompt(device),
    backButton: createObservable('isBackPressed'),
    barcodeScanner: createFakeBarcodeScanner(device),
    browser: createFakeBrowser(device),
    display: createFakeDisplay(device),
    generateUuid: () => crypto.randomUUID(),
    haptics: {
      signalSelection: createRecorder('signalSelection'),
      signalSuccess: createRecorder('signalSuccess'),
    },
    http,
    imagePicker: createFakeImagePicker(device),
    links: createFakeLinks(device, apiUrl),
    location: createFakeLocation(device),
    MapView: createFakeMapView(device),
    network: createFakeNetwork(device),
    push: createFakePushService(device, storage),
    secureStorage: createFakeSecureStorage(storage),
    sharing: createFakeSharing(device),
    socket,
    splashScreen: { hide: createRecorder('hideSplashScreen') },
    storage,
    storeReview: createFakeStoreReview(device),
    WebView: createFakeWebView(device),
  };
}
