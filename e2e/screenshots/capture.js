import { mkdir } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { AxeBuilder } from '@axe-core/playwright';
import sharp from 'sharp';
import { expect } from '../support/fixtures.js';

const OUTPUT_DIRECTORY = fileURLToPath(new URL('../../screenshots', import.meta.url));
const GAP = 12;
const LAYOUT_DELAY_MS = 350;
const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 640 };

// The last variant is the default, so the page is left as it was.
const VARIANTS = [
  { colorScheme: 'light', viewport: SMALL_PHONE },
  { colorScheme: 'dark', viewport: SMALL_PHONE },
  { colorScheme: 'dark', viewport: PHONE },
  { colorScheme: 'light', viewport: PHONE },
];

// The axe rules that also apply to a native app: contrast, and a name for every control and image.
const ACCESSIBILITY_RULES = [
  'color-contrast',
  'button-name',
  'link-name',
  'label',
  'image-alt',
  'role-img-alt',
  'aria-command-name',
  'aria-input-field-name',
  'aria-toggle-field-name',
  'aria-progressbar-name',
  'nested-interactive',
];

async function findAccessibilityViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withRules(ACCESSIBILITY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`),
  );
}

/**
 * Writes screenshots/`name`.png with the page in both themes at both widths, side by side, and
 * fails the test on an unlabelled control or low contrast.
 */
export async function captureScreen(page, name) {
  const width = VARIANTS.reduce((sum, { viewport }) => sum + viewport.width + GAP, -GAP);
  const layers = [];
  let left = width + GAP;
  for (const { colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    await page.waitForTimeout(LAYOUT_DELAY_MS);
    left -= viewport.width + GAP;
    layers.push({ input: await page.screenshot(), left, top: 0 });
    if (viewport === PHONE) {
      expect.soft(await findAccessibilityViolations(page), `${name}, ${colorScheme}`).toEqual([]);
    }
  }

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await sharp({ create: { width, height: PHONE.height, channels: 3, background: '#8890B0' } })
    .composite(layers)
    .toFile(`${OUTPUT_DIRECTORY}/${name}.png`);
}
