import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';

async function readJson(url) {
  return JSON.parse(await readFile(url, 'utf8'));
}

/** Returns `{ bytecode, modulePaths }` for the Hermes bundle of `platform` in `outputDirectory`. */
export async function readBundle(outputDirectory, platform) {
  const metadataUrl = new URL('metadata.json', outputDirectory);
  if (!existsSync(metadataUrl)) {
    throw new Error(`${metadataUrl.pathname} does not exist; run npm run build:app first`);
  }
  const { bundle: bundlePath } = (await readJson(metadataUrl)).fileMetadata[platform];
  const sourceMap = await readJson(new URL(`${bundlePath}.map`, outputDirectory));
  return {
    bytecode: await readFile(new URL(bundlePath, outputDirectory)),
    modulePaths: sourceMap.sources,
  };
}
