import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { imagePicker } from './imagePicker';

jest.mock('expo-image-picker');

test('returns the URI of the photo taken', async () => {
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri: 'file:///soup.jpg' }] });

  expect(await imagePicker.takePhoto()).toBe('file:///soup.jpg');
});

test('returns null when the user cancels', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await imagePicker.choosePhoto()).toBeNull();
});

test('requests a format that the server can decode', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await imagePicker.choosePhoto();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});

test('reports a denied camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect(await imagePicker.requestPermission()).toEqual({ status: 'denied' });
});
