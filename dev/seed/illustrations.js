import { createRequire } from 'node:module';
import sharp from 'sharp';

// Fluent Emoji, © Microsoft Corporation, MIT licence.
const { icons } = createRequire(import.meta.url)('@iconify-json/fluent-emoji/icons.json');

/** Returns an SVG element that draws the emoji `iconName` in a square of `size` at `x`, `y`. */
export function drawEmoji(iconName, { x, y, size }) {
  if (!icons[iconName])
    throw new Error(`iconName must be a Fluent Emoji name, received ${iconName}`);
  return `<svg x="${x}" y="${y}" width="${size}" height="${size}" viewBox="0 0 32 32">${icons[iconName].body}</svg>`;
}

/** Rasterises the SVG elements in `content`, uploads the image and returns its URL. */
export async function publishDrawing(admin, { width, height, content }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${content}</svg>`;
  const png = await sharp(Buffer.from(svg)).png({ compressionLevel: 1 }).toBuffer();
  const { url } = await admin.post('/admin/images', png);
  return url;
}

/** Publishes the emoji `iconName` centred on a 3:2 `background` colour and returns its URL. */
export function publishIllustration(admin, { iconName, background }) {
  const emoji = drawEmoji(iconName, { x: 150, y: 50, size: 300 });
  return publishDrawing(admin, {
    width: 600,
    height: 400,
    content: `<rect width="600" height="400" fill="${background}"/>${emoji}`,
  });
}
