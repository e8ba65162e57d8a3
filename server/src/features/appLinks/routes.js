import { defineArray, defineObject, STRING } from '../../http/schemas.js';

const STRINGS = defineArray(STRING);

const SITE_ASSOCIATION = defineObject({
  applinks: defineObject({
    details: defineArray(
      defineObject({ appIDs: STRINGS, components: defineArray(defineObject({ '/': STRING })) }),
    ),
  }),
});

const ASSET_LINKS = defineArray(
  defineObject({
    relation: STRINGS,
    target: defineObject({
      namespace: STRING,
      package_name: STRING,
      sha256_cert_fingerprints: STRINGS,
    }),
  }),
);

function listIosApps({ APP_ID, APPLE_TEAM_ID }) {
  if (!APPLE_TEAM_ID) return [];
  return [{ appIDs: [`${APPLE_TEAM_ID}.${APP_ID}`], components: [{ '/': '/invites/*' }] }];
}

function listAndroidApps({ APP_ID, ANDROID_CERT_FINGERPRINTS }) {
  if (ANDROID_CERT_FINGERPRINTS.length === 0) return [];
  const target = {
    namespace: 'android_app',
    package_name: APP_ID,
    sha256_cert_fingerprints: ANDROID_CERT_FINGERPRINTS,
  };
  return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
}

export function registerAppLinkRoutes(app, { config }) {
  app.get('/.well-known/apple-app-site-association', {
    config: { access: 'public' },
    schema: {
      summary: 'Name the iOS app that opens invite links',
      response: { 200: SITE_ASSOCIATION },
    },
    handler: async () => ({ applinks: { details: listIosApps(config) } }),
  });

  app.get('/.well-known/assetlinks.json', {
    config: { access: 'public' },
    schema: {
      summary: 'Name the Android app that opens invite links',
      response: { 200: ASSET_LINKS },
    },
    handler: async () => listAndroidApps(config),
  });
}
