import { difference } from 'es-toolkit/array';
import { TEST_LOGINS } from '../shoppers.js';

const BUNDLE_LIMIT_BYTES = 5_960_000;
const ENTRY_PATH = '/index.js';
const DEVELOPMENT_PATH = /^\/(bench|dev|e2e|server)\/|^\/(domain|src)\/(.*\/)?testing[./]/;

/** docs/phone-builds.md gives the reason for each. */
export const EXPECTED_PERMISSIONS = {
  ios: [
    'NSCameraUsageDescription',
    'NSFaceIDUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
    'NSPhotoLibraryUsageDescription',
    'UIBackgroundModes.fetch',
    'UIBackgroundModes.processing',
    'aps-environment',
    'com.apple.developer.associated-domains',
  ],
  android: [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ],
};

export function findPermissionErrors(platform, permissions) {
  const expectedPermissions = EXPECTED_PERMISSIONS[platform];
  return [
    ...difference(permissions, expectedPermissions).map((name) => `unexpected permission ${name}`),
    ...difference(expectedPermissions, permissions).map((name) => `missing permission ${name}`),
  ];
}

export function findBundleErrors({ bytecode, modulePaths }) {
  const developmentPaths = modulePaths.filter((path) => DEVELOPMENT_PATH.test(path));
  const testLogins = Object.values(TEST_LOGINS).filter(({ email }) => bytecode.includes(email));
  const errors = [
    ...developmentPaths.map((path) => `bundle contains the module ${path}`),
    ...testLogins.map(({ email }) => `bundle contains the test login ${email}`),
  ];
  // With another path format, DEVELOPMENT_PATH would silently match nothing.
  if (!modulePaths.includes(ENTRY_PATH)) errors.push(`source map does not list ${ENTRY_PATH}`);
  if (bytecode.length >= BUNDLE_LIMIT_BYTES) {
    errors.push(`bundle must be under ${BUNDLE_LIMIT_BYTES} bytes, received ${bytecode.length}`);
  }
  return errors;
}
