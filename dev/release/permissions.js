import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { runProjectCommand } from './commands.js';

async function runJsonCommand(command, args) {
  return JSON.parse(await runProjectCommand(command, [...args, '--json']));
}

/** Returns the path of the manifest of each Expo module and React Native library in the build. */
async function listLibraryManifests() {
  const [{ modules }, { dependencies }] = await Promise.all(
    ['resolve', 'react-native-config'].map((subcommand) =>
      runJsonCommand('expo-modules-autolinking', [subcommand, '-p', 'android']),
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
async function listAndroidPermissions({ manifest }) {
  const entries = manifest['uses-permission'].map((element) => element.$);
  const names = new Set(entries.map((entry) => entry['android:name']));
  for (const path of await listLibraryManifests()) {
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
export async function readPermissions() {
  const config = await runJsonCommand('expo', ['config', '--type', 'introspect']);
  const { ios, android } = config._internal.modResults;
  return {
    ios: listIosPermissions(ios),
    android: await listAndroidPermissions(android.manifest),
  };
}
