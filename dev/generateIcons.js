// Regenerates the app's icons in src/assets. Run it with `node dev/generateIcons.js`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

function drawBerry({ fruit, crown, centre, leaf }) {
  return `
    <circle cx="48" cy="57" r="27" fill="${fruit}"/>
    <circle cx="40" cy="47" r="8.5" fill="${crown}"/>
    <circle cx="40" cy="47" r="4.5" fill="${centre}"/>
    <path d="M55 32C56 21 65 16 77 17C75 28 66 33 55 32Z" fill="${leaf}"/>`;
}

const BERRY = drawBerry({ fruit: '#4B50D6', crown: '#C9CDFB', centre: '#27306B', leaf: '#1FA35C' });

// Android draws only the alpha channel of notification icons and themed icons.
const SILHOUETTE = `
  <mask id="berry">
    ${drawBerry({ fruit: 'white', crown: 'black', centre: 'white', leaf: 'white' })}
  </mask>
  <rect width="100" height="100" fill="white" mask="url(#berry)"/>`;

/** `margin` is added on each side of the 100-unit `drawing`. */
async function writeIcon(fileName, { drawing = BERRY, size, margin = 0, background }) {
  const viewBox = `${-margin} ${-margin} ${100 + 2 * margin} ${100 + 2 * margin}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}" viewBox="${viewBox}">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .flatten(background ? { background } : false)
    .toFile(fileURLToPath(new URL(`../src/assets/${fileName}`, import.meta.url)));
}

await writeIcon('icon.png', { size: 1024, background: '#FFFFFF' });
await writeIcon('logo.png', { size: 256, background: '#FFFFFF' });
await writeIcon('adaptive-icon.png', { size: 1024, margin: 30 });
await writeIcon('monochrome-icon.png', { drawing: SILHOUETTE, size: 1024, margin: 30 });
await writeIcon('notification-icon.png', { drawing: SILHOUETTE, size: 96, margin: -12 });
await writeIcon('splash-icon.png', { size: 1024 });
