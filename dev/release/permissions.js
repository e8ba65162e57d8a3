import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { execa } from 'execa';

const RELEASE_SETTINGS = {
  API_URL: 'https://api.bilberry.example',
  GOOGLE_MAPS_ANDROID_KEY: 'example-key',
};

async function runJsonCommand(projectDirectory, command, args) {
  const { stdout } = await execa(command, [...args, '--json'], {
    cwd: projectDirectory,
    preferLocal: true,
    env: { ...RELEASE_SETTINGS, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', EXPO_NO_TELEMETRY: '1' },
  });
  return JSON.parse(stdout);
}

/** Returns the path of the manifest of each Expo module and React Native library in the build. */
async function listLibraryManifests(projectDirectory) {
  const [{ modules }, { dependencies }] = await Promise.all(
    ['resolve', 'react-native-config'].map((subcommand) =>
      runJsonCommand(projectDirectory, 'expo-modules-autolinking', [subcommand, '-p', 'android']),
    ),
  );
  const projects = [
    ...modules.flatMap((expoModule) => expoModule.projects),
    ...Object.values(dependencies).flatMap(({ platforms }) => platforms.android ?? []),
  ];
  return projects
    .map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml'))
    .filter((path) => existsSync(path));
}

export function parseManifestPermissions(xml) {
  const matches = xml.matchAll(/<uses-permission[^>]*\sandroid:name="([^"]+)"/g);
  return [...matches].map(([, name]) => name);
}

/** Merges the app's manifest with those of its libraries, as Gradle does. */
async function listAndroidPermissions(projectDirectory, { manifest }) {
  const entries = manifest['uses-permission'].map((element) => element.$);
  const names = new Set(entries.map((entry) => entry['android:name']));
  for (const path of await listLibraryManifests(projectDirectory)) {
    for (const name of parseManifestPermissions(await readFile(path, 'utf8'))) names.add(name);
  }
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') names.delete(entry['android:name']);
  }
  return [...names].map((name) => name.replace('android.permission.', ''));
}

function listIosPermissions({ infoPlist, entitlements }) {
  return [
    ...Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription')),
    ...infoPlist.UIBackgroundModes.map((mode) => `UIBackgroundModes.${mode}`),
    ...Object.keys(entitlements),
  ];
}

/** Returns `{ ios, android }`, the names of the permissions that a release build declares. */
export async function readPermissions(projectDirectory) {
  const config = await runJsonCommand(projectDirectory, 'expo', ['config', '--type', 'introspect']);
  const { ios, android } = config._internal.modResults;
  return {
    ios: listIosPermissions(ios),
    android: await listAndroidPermissions(projectDirectory, android.manifest),
  };
}
