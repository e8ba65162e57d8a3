import * as Location from 'expo-location';
import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));

beforeEach(() => {
  Location.getLastKnownPositionAsync.mockResolvedValue(null);
  Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 53, longitude: -6 } });
});

test('getPosition prefers a recent fix', async () => {
  Location.getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: 52, longitude: -8 } });

  expect(await location.getPosition()).toEqual({ lat: 52, lng: -8 });
});

test('getPosition requests a new fix without a recent one', async () => {
  expect(await location.getPosition()).toEqual({ lat: 53, lng: -6 });
});

test('getPosition rejects when no fix is available', async () => {
  Location.getCurrentPositionAsync.mockRejectedValue(new Error('Current location is unavailable'));

  await expect(location.getPosition()).rejects.toThrow('Current location is unavailable');
});

test('requestPermission reports a denial of the foreground permission', async () => {
  Location.requestForegroundPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await location.requestPermission()).toEqual({ status: 'denied' });
});
