import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { PROJECT_DIRECTORY, runProjectCommand } from './commands.js';

const OUTPUT_DIRECTORY = 'dist';
const SOURCE_MAP_DIRECTORY = 'dist/source-map';

/** Reads the bundle of `platform` in an export, or the file beside it that adds `suffix`. */
async function readExportedFile(directory, platform, suffix = '') {
  const metadataUrl = new URL(`${directory}/metadata.json`, PROJECT_DIRECTORY);
  if (!existsSync(metadataUrl)) {
    throw new Error(`${directory}/metadata.json does not exist; run npm run build:app first`);
  }
  const { fileMetadata } = JSON.parse(await readFile(metadataUrl));
  return readFile(new URL(`${fileMetadata[platform].bundle}${suffix}`, metadataUrl));
}

/** A separate export, because a source map takes the debug information out of the measured file. */
async function listModulePaths(platform) {
  const options = ['--source-maps', '--output-dir', SOURCE_MAP_DIRECTORY];
  await runProjectCommand('expo', ['export', '--platform', platform, ...options]);
  return JSON.parse(await readExportedFile(SOURCE_MAP_DIRECTORY, platform, '.map')).sources;
}

/** Returns `{ bytecode, modulePaths }` for the Hermes bundle of `platform`. */
export async function inspectBundle(platform) {
  return {
    bytecode: await readExportedFile(OUTPUT_DIRECTORY, platform),
    modulePaths: await listModulePaths(platform),
  };
}
