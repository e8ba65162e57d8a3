import { randomUUID } from 'node:crypto';
import { blockApi, getVisibleText, pressButton } from '../support/actions.js';
import { test } from '../support/fixtures.js';
import { addAvailableIngredients, openRecipe } from '../support/recipes.js';
import { captureScreen } from './capture.js';

test('discover and detail', async ({ openApp, anna }) => {
  const page = await openApp({ path: '/recipes', shopper: anna });
  await addAvailableIngredients(page, 'Eggs, Tomatoes, Pasta, Cheese');
  await getVisibleText(page, 'You have 3 of 4').waitFor();
  await captureScreen(page, 'recipes-discover');

  await pressButton(page, 'Add');
  await captureScreen(page, 'recipes-what-i-have');
  await pressButton(page, 'Close');

  await openRecipe(page, 'Cheese omelette');
  await getVisibleText(page, 'Missing').waitFor();
  await captureScreen(page, 'recipes-detail');
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
  await captureScreen(page, 'recipes-detail-steps');

  await pressButton(page, 'Save');
  await captureScreen(page, 'recipes-save');
});

test('library with long names', async ({ openApp, createShopper, admin }) => {
  const shopper = await createShopper();
  const recipe = await shopper.put(`/recipes/${randomUUID()}`, {
    title: "Great-aunt Siobhán's slow-roasted shoulder of lamb with rosemary and anchovies",
    servings: 12,
    ingredients: ['2-3 tablespoons finely chopped rosemary, from the bush by the back door'],
    steps: ['Roast it all afternoon.'],
  });
  const name = 'Things to cook when the whole family comes for the weekend';
  const { id } = await shopper.post('/cookbooks', { id: randomUUID(), name, recipeId: recipe.id });
  await shopper.put(`/cookbooks/${id}/recipes/${(await admin.get('/admin/recipes/fish-pie')).id}`);

  const page = await openApp({ path: '/recipes', shopper });
  await pressButton(page, 'Mine', 'tab');
  await captureScreen(page, 'recipes-mine');
  await pressButton(page, 'Cookbooks', 'tab');
  await captureScreen(page, 'recipes-cookbooks');
  await pressButton(page, /^Things to cook/);
  await captureScreen(page, 'recipes-cookbook');
  await pressButton(page, 'Rename');
  await captureScreen(page, 'recipes-cookbook-rename');
  await pressButton(page, 'Close');
  await openRecipe(page, 'Great-aunt');
  await captureScreen(page, 'recipes-detail-long');
});

test('empty and offline', async ({ openApp, createShopper, stack }) => {
  const page = await openApp({ path: '/recipes', shopper: await createShopper() });
  await page.getByLabel('Search recipes').fill('haggis');
  await getVisibleText(page, 'No recipes found').waitFor();
  await captureScreen(page, 'recipes-discover-empty');
  await pressButton(page, 'Mine', 'tab');
  await captureScreen(page, 'recipes-mine-empty');
  await pressButton(page, 'Cookbooks', 'tab');
  await captureScreen(page, 'recipes-cookbooks-empty');

  await blockApi(page, stack);
  await pressButton(page, 'Discover', 'tab');
  await page.getByLabel('Search recipes').fill('soup');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'recipes-discover-offline');

  await pressButton(page, 'My tastes');
  await pressButton(page, 'Vegetarian', 'checkbox');
  await captureScreen(page, 'recipes-taste-preferences');
});

test('editor', async ({ openApp, createShopper }) => {
  const page = await openApp({ path: '/recipe-editor', shopper: await createShopper() });
  await pressButton(page, 'Camera');
  await captureScreen(page, 'recipes-editor-permission');

  await pressButton(page, 'Continue');
  await page.getByLabel('Title').fill('Tomato soup');
  await page
    .getByLabel('Name of ingredient 1')
    .fill('800 g tomatoes\n1 1/2 tbsp olive oil\n1 onion');
  await captureScreen(page, 'recipes-editor');

  await page.getByLabel('Quantity of ingredient 3').fill('1/0');
  await pressButton(page, 'Save recipe');
  await getVisibleText(page, 'Add at least one step.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'recipes-editor-errors');
});
