import { pressButton } from './actions.js';
import { getCentre, tapAt } from './touch.js';

export function getHotspot(page, productName) {
  return page.getByRole('button', { name: new RegExp(`^${productName}.*, was`) });
}

/** Opens the seeded flyer "Fresh picks" from Home. */
export async function openFreshPicks(page) {
  await pressButton(page, /^Fresh picks flyer/);
  await getHotspot(page, 'Avocado').waitFor();
}

export async function openHotspot(page, productName) {
  await tapAt(page, await getCentre(getHotspot(page, productName)));
  await page.getByRole('dialog').waitFor();
}
