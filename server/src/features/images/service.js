import { createHash } from 'node:crypto';
import { encodeImage } from './encoding.js';
import { insertImage } from './queries.js';

export function describeImage(config, { id, width, height }) {
  return { id, width, height, url: `${config.PUBLIC_URL}/images/${id}` };
}

/** Stores `bytes` as a public image. The same bytes always give the same URL. */
export async function publishImage({ db, config }, bytes) {
  const encodedImage = await encodeImage(bytes);
  const id = createHash('sha256').update(bytes).digest('hex').slice(0, 32);
  const image = { id, ...encodedImage };
  await insertImage(db, image);
  return describeImage(config, image);
}
