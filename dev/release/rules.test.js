import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseManifestPermissions } from './permissions.js';
import { EXPECTED_PERMISSIONS, findBundleErrors, findPermissionErrors } from './rules.js';

function buildBundle({ bytecode = Buffer.from('bytecode'), modulePath = '/src/App.jsx' }) {
  return { bytecode, modulePaths: ['/index.js', modulePath] };
}

test("accepts a library's own dev directory", () => {
  const bundle = buildBundle({ modulePath: '/node_modules/expo/src/dev/index.js' });

  assert.deepEqual(findBundleErrors(bundle), []);
});

for (const modulePath of ['/dev/storedState.js', '/src/testing/index.js', '/src/a/testing.js']) {
  test(`rejects a bundle with ${modulePath}`, () => {
    assert.deepEqual(findBundleErrors(buildBundle({ modulePath })), [
      `bundle contains the module ${modulePath}`,
    ]);
  });
}

test('rejects a bundle with a test login', () => {
  const bundle = buildBundle({ bytecode: Buffer.from('emailanna@example.comtoken') });

  assert.deepEqual(findBundleErrors(bundle), ['bundle contains the test login anna@example.com']);
});

test('rejects a bundle at the size limit', () => {
  assert.deepEqual(findBundleErrors(buildBundle({ bytecode: Buffer.alloc(5_960_000) })), [
    'bundle must be under 5960000 bytes, received 5960000',
  ]);
});

test('rejects an unexpected permission', () => {
  const permissions = [...EXPECTED_PERMISSIONS.android, 'RECORD_AUDIO'];

  assert.deepEqual(findPermissionErrors('android', permissions), [
    'unexpected permission RECORD_AUDIO',
  ]);
});

test('rejects a missing usage description', () => {
  const permissions = EXPECTED_PERMISSIONS.ios.filter((name) => !name.startsWith('NSCamera'));

  assert.deepEqual(findPermissionErrors('ios', permissions), [
    'missing permission NSCameraUsageDescription',
  ]);
});

test('reads a permission whose element spans several lines', () => {
  const xml = '<uses-permission\n android:maxSdkVersion="32"\n android:name="a.CAMERA" />';

  assert.deepEqual(parseManifestPermissions(xml), ['a.CAMERA']);
});
