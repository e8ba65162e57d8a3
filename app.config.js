const { version } = require('./package.json');

const {
  API_URL = 'http://localhost:3000',
  APP_ID = 'com.bilberry.app',
  BUILD_NUMBER = '1',
  APP_STORE_URL,
  GOOGLE_MAPS_ANDROID_KEY,
  GOOGLE_MAPS_IOS_KEY,
} = process.env;

const apiUrl = new URL(API_URL);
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
    adaptiveIcon: { foregroundImage: './src/assets/adaptive-icon.png', backgroundColor: '#FFFFFF' },
    intentFilters: hasVerifiedLinks ? [INVITE_INTENT_FILTER] : [],
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_SETTINGS',
    ],
  },
  plugins: [
    'expo-background-task',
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
        motionUsagePermission: false,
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
