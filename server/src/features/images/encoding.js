import { Semaphore } from 'es-toolkit/promise';
import sharp from 'sharp';
import { ApiError } from '../../errors/ApiError.js';

const MAX_MEGAPIXELS = 50;
const RASTER_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'heif'];
const MAX_EDGE_PIXELS = { full: 2400, medium: 720, thumbnail: 192 };

// Each image that is being encoded adds tens of megabytes to the process, and none is read twice.
const encodingSemaphore = new Semaphore(1);
sharp.cache(false);

function rejectUnreadableImage(error) {
  throw new ApiError('INVALID_IMAGE', { cause: error.message });
}

function encodeWebp(bytes, maxEdgePixels) {
  return sharp(bytes)
    .autoOrient()
    .resize(maxEdgePixels, maxEdgePixels, { fit: 'inside', withoutEnlargement: true })
    .webp({ quality: 82, effort: 2 })
    .toBuffer({ resolveWithObject: true })
    .catch(rejectUnreadableImage);
}

async function encodeSizes(bytes) {
  const full = await encodeWebp(bytes, MAX_EDGE_PIXELS.full);
  const medium = await encodeWebp(full.data, MAX_EDGE_PIXELS.medium);
  const thumbnail = await encodeWebp(full.data, MAX_EDGE_PIXELS.thumbnail);
  return {
    width: full.info.width,
    height: full.info.height,
    fullBytes: full.data,
    mediumBytes: medium.data,
    thumbnailBytes: thumbnail.data,
  };
}

/** Re-encodes `bytes` as upright WebP without metadata, in each size. */
export async function encodeImage(bytes) {
  if (!bytes?.length) throw new ApiError('INVALID_IMAGE', { cause: 'body is empty' });
  const { format, width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(rejectUnreadableImage);
  if (!RASTER_FORMATS.includes(format)) throw new ApiError('INVALID_IMAGE', { format });
  if (width * height > MAX_MEGAPIXELS * 1e6) {
    throw new ApiError('IMAGE_TOO_LARGE', { width, height, maxMegapixels: MAX_MEGAPIXELS });
  }

  await encodingSemaphore.acquire();
  return encodeSizes(bytes).finally(() => encodingSemaphore.release());
}
