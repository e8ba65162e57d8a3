import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { appState } from './appState';
import { authenticationPrompt } from './authenticationPrompt';
import { backButton } from './backButton';
import { barcodeScanner } from './barcodeScanner';
import { browser } from './browser';
import { display } from './display';
import { haptics } from './haptics';
import { createHttpClient } from './http';
import { imagePicker } from './imagePicker';
import { createLinks } from './links';
import { location } from './location';
import { MapView } from './MapView';
import { network } from './network';
import { createPushService } from './push';
import { secureStorage } from './secureStorage';
import { sharing } from './sharing';
import { createSocket } from './socket';
import { splashScreen } from './splashScreen';
import { storeReview } from './storeReview';
import { WebView } from './WebView';

/** Returns the adapters of a real phone, for the server at `apiUrl`. */
export function createDeviceServices(apiUrl) {
  const http = createHttpClient(apiUrl);
  return {
    apiUrl,
    appVersion: Constants.expoConfig.version,
    appState,
    authenticationPrompt,
    backButton,
    barcodeScanner,
    browser,
    display,
    generateUuid: randomUUID,
    haptics,
    http,
    imagePicker,
    links: createLinks(apiUrl),
    location,
    MapView,
    network,
    push: createPushService({ http, secureStorage, storage: AsyncStorage }),
    secureStorage,
    sharing,
    socket: createSocket(apiUrl),
    splashScreen,
    storage: AsyncStorage,
    storeReview,
    WebView,
  };
}
