import { getVisibleText, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { getCentre, pinchAt, swipeLeft, tapAt } from './support/touch.js';

const VIEWPORT_WIDTH = 390;

function getHotspot(page, productName) {
  return page.getByRole('button', { name: new RegExp(`^${productName}.*, was`) });
}

async function getPageBounds(page) {
  const { x, width } = await page.getByRole('img', { name: /^Page \d of 3$/ }).boundingBox();
  return { left: Math.round(x) || 0, right: Math.round(x + width), width: Math.round(width) };
}

async function openFreshPicks(openApp, shopper) {
  const page = await openApp({ shopper });
  await pressButton(page, /^Fresh picks flyer/);
  await getHotspot(page, 'Avocado').waitFor();
  return page;
}

test('A swipe turns the page of a flyer only while it is not zoomed', async ({ openApp }) => {
  const page = await openFreshPicks(openApp);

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
  const page = await openFreshPicks(openApp);
  const point = await getCentre(getHotspot(page, 'Mango'));

  await pinchAt(page, point, { fromDistance: 40, toDistance: 180 });
  await expect.poll(async () => (await getPageBounds(page)).width).toBeGreaterThan(700);
  await tapAt(page, point);

  await expect(page.getByRole('dialog').getByText('Mango', { exact: true })).toBeVisible();
});

test('An offer in a flyer is added to a list', async ({ openApp, createShopper }) => {
  const shopper = await createShopper();
  const list = await shopper.post('/lists', { id: crypto.randomUUID(), name: 'Weekly shop' });
  const page = await openFreshPicks(openApp, shopper);

  await tapAt(page, await getCentre(getHotspot(page, 'Avocado')));
  await pressButton(page, 'Add to list');
  await pressButton(page, 'Add 1 item');

  await expect
    .poll(() => shopper.post(`/lists/${list.id}/sync`, { version: list.version, changes: [] }))
    .toMatchObject({ items: [{ text: 'Avocado', qty: 1, promotionId: expect.any(String) }] });
});
