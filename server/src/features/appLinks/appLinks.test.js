import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../../testing/testServer.js';

const FINGERPRINTS = ['AA', 'BB'].map((byte) => Array(32).fill(byte).join(':'));

const defaultServer = await startTestServer();
const server = await startTestServer({
  APP_ID: 'com.example.shop',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_FINGERPRINTS: FINGERPRINTS.join(','),
});

test('associates invite links with the iOS app', async () => {
  const response = await server.guest.get('/.well-known/apple-app-site-association');

  assert.deepEqual(response.json().applinks.details, [
    { appIDs: ['ABCDE12345.com.example.shop'], components: [{ '/': '/invites/*' }] },
  ]);
});

test('lists each signing certificate of the Android app', async () => {
  const response = await server.guest.get('/.well-known/assetlinks.json');

  assert.deepEqual(response.json(), [
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.shop',
        sha256_cert_fingerprints: FINGERPRINTS,
      },
    },
  ]);
});

test('names no iOS app without APPLE_TEAM_ID', async () => {
  const response = await defaultServer.guest.get('/.well-known/apple-app-site-association');

  assert.deepEqual(response.json(), { applinks: { details: [] } });
});

test('names no Android app without ANDROID_CERT_FINGERPRINTS', async () => {
  const response = await defaultServer.guest.get('/.well-known/assetlinks.json');

  assert.deepEqual(response.json(), []);
});
