import * as Location from 'expo-location';

const RECENT_FIX_REQUIREMENTS = { maxAge: 60_000, requiredAccuracy: 200 };

// Android's settings dialog pauses the app, and the finder locates again when the app resumes, so
// declining the dialog would reopen it.
const NEW_FIX_OPTIONS = { accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: false };

export const location = {
  getPermission: Location.getForegroundPermissionsAsync,
  requestPermission: Location.requestForegroundPermissionsAsync,

  /** Resolves to `{ lat, lng }`, without a timeout. It rejects if location is switched off. */
  async getPosition() {
    const { coords } =
      (await Location.getLastKnownPositionAsync(RECENT_FIX_REQUIREMENTS)) ??
      (await Location.getCurrentPositionAsync(NEW_FIX_OPTIONS));
    return { lat: coords.latitude, lng: coords.longitude };
  },
};
