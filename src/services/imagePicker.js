import { File } from 'expo-file-system';
import {
  getCameraPermissionsAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';

const PICKER_OPTIONS = {
  mediaTypes: ['images'],
  quality: 0.6,
  // By default iOS hands over HEIC files, which the server cannot decode.
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

async function launchPicker(launchAsync) {
  const { canceled, assets } = await launchAsync(PICKER_OPTIONS);
  return canceled ? null : assets[0].uri;
}

/**
 * `takePhoto` and `choosePhoto` resolve to a local URI, or to null if the user cancels.
 * The permission is the camera's: the system's photo picker needs none.
 */
export const imagePicker = {
  getPermission: getCameraPermissionsAsync,
  requestPermission: requestCameraPermissionsAsync,
  takePhoto: () => launchPicker(launchCameraAsync),
  choosePhoto: () => launchPicker(launchImageLibraryAsync),
  readPhoto: (uri) => new File(uri).arrayBuffer(),
};
