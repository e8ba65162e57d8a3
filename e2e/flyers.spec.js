import { getVisibleText, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { getHotspot, openFreshPicks } from './support/flyers.js';
import { getCentre, pinchAt, swipeLeft, tapAt } from './support/touch.js';

const VIEWPORT_WIDTH = 390;

async function getPageBounds(page) {
  const { x, width } = await page.getByRole('img', { name: /^Page \d of 3$/ }).boundingBox();
  return { left: Math.round(x) || 0, right: Math.round(x + width), width: Math.round(width) };
}

test('A swipe turns the page of a flyer only while it is not zoomed', async ({ openApp }) => {
  const page = await openApp();
  await openFreshPicks(page);

  await tapAt(page, await getCentre(getHotspot(page, 'Avocado')), 2);
  await expect.poll(() => getPageBounds(page)).toMatchObject({ width: 2 * VIEWPORT_WIDTH });
  await swipeLeft(page);
  await expect.poll(() => getPageBounds(page)).toMatchObject({ left: -VIEWPORT_WIDTH });

  await pressButton(page, 'Zoom out');
  await expect.poll(() => getPageBounds(page)).toMatchObject({ left: 0, right: VIEWPORT_WIDTH });
  await swipeLeft(page);
  await expect(getVisibleText(page, /^Page 2 of 3/)).toBeVisible();
});

test('A hotspot stays under the fingers during a pinch and opens its offer', async ({
  openApp,
}) => {
  const page = await openApp();
  await openFreshPicks(page);
  const point = await getCentre(getHotspot(page, 'Mango'));

  await pinchAt(page, point, { fromDistance: 40, toDistance: 180 });
  await expect.poll(async () => (await getPageBounds(page)).width).toBeGreaterThan(700);
  await tapAt(page, point);

  await expect(page.getByRole('dialog').getByText('Mango', { exact: true })).toBeVisible();
});
