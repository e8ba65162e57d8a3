import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const BACKGROUND_COLOR = '#D9DCEE';
const GAP = 24;
const CORNER_RADIUS = 24;

/** Returns an overlay in the background colour that rounds the corners of a screenshot. */
function drawCornerMask({ width, height }) {
  const offset = CORNER_RADIUS / 2;
  return Buffer.from(`<svg width="${width}" height="${height}">
    <rect x="${-offset}" y="${-offset}" width="${width + CORNER_RADIUS}"
      height="${height + CORNER_RADIUS}" rx="${CORNER_RADIUS + offset}"
      fill="none" stroke="${BACKGROUND_COLOR}" stroke-width="${CORNER_RADIUS}" />
  </svg>`);
}

/** Writes screenshots/`name`.png with the PNG buffers `screenshots` side by side. */
export async function writeSheet(name, screenshots, pngOptions) {
  const layers = [];
  let width = GAP;
  let height = 0;
  for (const screenshot of screenshots) {
    const size = await sharp(screenshot).metadata();
    const position = { left: width, top: GAP };
    layers.push({ input: screenshot, ...position }, { input: drawCornerMask(size), ...position });
    width += size.width + GAP;
    height = Math.max(height, size.height + 2 * GAP);
  }

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width, height, channels: 3, background: BACKGROUND_COLOR } })
    .composite(layers)
    .removeAlpha()
    .png(pngOptions)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
