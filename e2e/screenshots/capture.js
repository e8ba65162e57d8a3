import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '../support/fixtures.js';
import { writeSheet } from './sheet.js';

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

/** Returns a PNG of `page` once its content has loaded and its transitions have ended. */
export async function takeScreenshot(page) {
  await page.getByRole('heading', { includeHidden: true }).first().waitFor({ state: 'attached' });
  await expect(page.getByRole('progressbar', { name: 'Loading', exact: true })).toHaveCount(0);
  await page.waitForTimeout(LAYOUT_DELAY_MS);
  return page.screenshot();
}

/**
 * Writes screenshots/`name`.png with the page in both themes at both widths, side by side, and
 * fails the test on an unlabelled control or low contrast.
 */
export async function captureScreen(page, name) {
  const screenshots = [];
  for (const { colorScheme, viewport } of VARIANTS) {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize(viewport);
    screenshots.unshift(await takeScreenshot(page));
    if (viewport === PHONE) {
      expect.soft(await findAccessibilityViolations(page), `${name}, ${colorScheme}`).toEqual([]);
    }
  }
  await writeSheet(name, screenshots);
}
