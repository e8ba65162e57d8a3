import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { App } from '../../src/App';
import { createHttpClient } from '../../src/services/http';
import { createSocket } from '../../src/services/socket';
import { createFakeDevice } from './fakes/device';
import { createFakeServices } from './fakes/services';

// End-to-end tests set `previewSettings` before the page loads.
const { apiUrl = process.env.EXPO_PUBLIC_API_URL, deviceState } = window.previewSettings ?? {};

const device = createFakeDevice(deviceState);
window.fakeDevice = device;
window.addEventListener('online', () => device.update({ isOnline: true }));
window.addEventListener('offline', () => device.update({ isOnline: false }));
document.addEventListener('visibilitychange', () =>
  device.update({ isForeground: !document.hidden }),
);

const services = createFakeServices({
  device,
  apiUrl,
  http: createHttpClient(apiUrl),
  socket: createSocket(apiUrl),
  storage: AsyncStorage,
});

registerRootComponent(function Root() {
  return <App services={services} />;
});
