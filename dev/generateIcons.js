// Regenerates the app's icons in src/assets. Run it with `node dev/generateIcons.js`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BERRY = `
  <circle cx="48" cy="57" r="27" fill="#4B50D6"/>
  <circle cx="40" cy="47" r="8.5" fill="#C9CDFB"/>
  <circle cx="40" cy="47" r="4.5" fill="#27306B"/>
  <path d="M55 32C56 21 65 16 77 17C75 28 66 33 55 32Z" fill="#1FA35C"/>`;

/** `margin` is added on each side of the 100-unit drawing. */
async function writeIcon(fileName, { size, margin = 0, background }) {
  const viewBox = `${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${BERRY}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(fileURLToPath(new URL(`../src/assets/${fileName}`, import.meta.url)));
}

await writeIcon('icon.png', { size: 1024, background: '#FFFFFF' });
await writeIcon('logo.png', { size: 256, background: '#FFFFFF' });
await writeIcon('adaptive-icon.png', { size: 1024, margin: 30 });
await writeIcon('splash-icon.png', { size: 1024 });
// Android draws only the alpha channel of this icon.
await writeIcon('notification-icon.png', { size: 96, margin: -12 });
