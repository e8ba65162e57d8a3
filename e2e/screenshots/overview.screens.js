import { getVisibleText, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { openFreshPicks } from '../support/flyers.js';
import { addAvailableIngredients } from '../support/recipes.js';
import { takeScreenshot } from './capture.js';
import { writeSheet } from './sheet.js';

// docs/images/bilberry.png is a copy of this sheet.
test('overview', async ({ openApp, anna }) => {
  const page = await openApp({ shopper: anna });
  // The store is open at noon.
  await page.clock.setSystemTime(new Date().setUTCHours(12));
  await page.reload();
  await page.getByLabel('Progress to your next reward').waitFor();
  const home = await takeScreenshot(page);

  await openFreshPicks(page);
  const flyer = await takeScreenshot(page);
  await pressButton(page, 'Back');

  await pressButton(page, 'Lists', 'tab');
  await pressButton(page, /^Weekly shop/);
  await getVisibleText(page, 'Buy again').waitFor();
  const list = await takeScreenshot(page);
  await pressButton(page, 'Back');

  await pressButton(page, 'Recipes', 'tab');
  await addAvailableIngredients(page, 'Eggs, Tomatoes, Pasta, Cheese');
  await getVisibleText(page, 'You have 3 of 4').waitFor();
  const recipes = await takeScreenshot(page);

  await pressButton(page, 'Card', 'tab');
  await page.emulateMedia({ colorScheme: 'dark' });
  const card = await takeScreenshot(page);

  await writeSheet('bilberry', [home, list, card, flyer, recipes], { palette: true });
});
