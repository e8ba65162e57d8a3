const { withAndroidManifest } = require('expo/config-plugins');
const { version } = require('./package.json');

// docs/phone-builds.md describes these settings. Expo also reads them from a .env file.
const {
  API_URL = 'http://localhost:3000',
  APP_ID = 'com.bilberry.app',
  BUILD_NUMBER = '1',
  APP_STORE_URL,
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
  NODE_ENV,
} = process.env;

/** Expo sets NODE_ENV to production for a release, in which both platforms block plain http. */
function parseApiUrl() {
  const protocols = NODE_ENV === 'production' ? ['https:'] : ['https:', 'http:'];
  const url = URL.canParse(API_URL) && new URL(API_URL);
  if (url && protocols.includes(url.protocol) && url.href === `${url.origin}/`) return url;
  throw new Error(
    `API_URL must be an origin such as https://api.example.com, and https in a release, received ${process.env.API_URL}`,
  );
}

/** Fails the generation of the Android project, whose map would crash without a key. */
function withMapsKeyCheck(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    if (GOOGLE_MAPS_ANDROID_KEY) return manifestConfig;
    throw new Error('GOOGLE_MAPS_ANDROID_KEY is required for an Android build');
  });
}

if (!/^[1-9]\d{0,8}$/.test(BUILD_NUMBER)) {
  throw new Error(`BUILD_NUMBER must be an integer from 1 to 999999999, received ${BUILD_NUMBER}`);
}

const apiUrl = parseApiUrl();
const hasVerifiedLinks = apiUrl.protocol === 'https:';

const CAMERA_PERMISSION =
  'Bilberry uses the camera to scan barcodes and to photograph your recipes.';
const FACE_ID_PERMISSION = "Bilberry uses Face ID to check it's you before you pay.";

const INVITE_INTENT_FILTER = {
  action: 'VIEW',
  autoVerify: true,
  category: ['BROWSABLE', 'DEFAULT'],
  data: [{ scheme: 'https', host: apiUrl.hostname, pathPrefix: '/invites/' }],
};

module.exports = {
  name: 'Bilberry',
  slug: 'bilberry',
  scheme: 'bilberry',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './src/assets/icon.png',
  extra: { apiUrl: apiUrl.origin, hasIosGoogleMapsKey: Boolean(GOOGLE_MAPS_IOS_KEY) },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    appStoreUrl: APP_STORE_URL,
    supportsTablet: true,
    requireFullScreen: true,
    associatedDomains: hasVerifiedLinks ? [`applinks:${apiUrl.hostname}`] : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    playStoreUrl: `https://play.google.com/store/apps/details?id=${APP_ID}`,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './src/assets/adaptive-icon.png',
      monochromeImage: './src/assets/monochrome-icon.png',
      backgroundColor: '#FFFFFF',
    },
    intentFilters: hasVerifiedLinks ? [INVITE_INTENT_FILTER] : [],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    withMapsKeyCheck,
    'expo-background-task',
    // An app that is built with Xcode 27 does not launch without the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    [
      'expo-camera',
      {
        cameraPermission: CAMERA_PERMISSION,
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA_PERMISSION,
        photosPermission: 'Bilberry uses the photo you choose for your recipe.',
        microphonePermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-location',
      {
        locationWhenInUsePermission:
          'Bilberry uses your location to find the stores nearest to you.',
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        // The App Store rejects a build without this text, because the library links Core Motion.
        motionUsagePermission: 'Bilberry does not use your motion or fitness activity.',
      },
    ],
    ['expo-notifications', { icon: './src/assets/notification-icon.png', color: '#4B50D6' }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-splash-screen',
      {
        image: './src/assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: '#F4F6FD',
        dark: { backgroundColor: '#0F1325' },
      },
    ],
    [
      'react-native-maps',
      {
        androidGoogleMapsApiKey: GOOGLE_MAPS_ANDROID_KEY,
        iosGoogleMapsApiKey: GOOGLE_MAPS_IOS_KEY,
      },
    ],
  ],
};
