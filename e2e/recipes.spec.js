import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { getVisibleText, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { addAvailableIngredients, openRecipe } from './support/recipes.js';

async function confirmDeletion(page) {
  await pressButton(page, 'Delete');
  await pressButton(page.getByRole('alertdialog'), 'Delete');
}

test('Recipe and cookbook', async ({ openApp, createShopper }) => {
  const page = await openApp({ path: '/recipes', shopper: await createShopper() });
  await pressButton(page, 'Mine', 'tab');
  await pressButton(page, 'Write a recipe');
  await page.getByLabel('Title').fill('Crêpes');
  await page.getByLabel('Name of ingredient 1').fill('125 g flour\n2 eggs\n0,3 l milk');
  await page.getByLabel('Step 1', { exact: true }).fill('Whisk and fry.');
  await pressButton(page, 'Save recipe');
  await expect(getVisibleText(page, '0.3 l milk')).toBeVisible();
  await pressButton(page, 'Save');
  await page.getByRole('textbox', { name: 'New cookbook' }).fill('Breakfasts');
  await pressButton(page, 'Create');
  await expect(page.getByRole('button', { name: 'Saved' })).toBeVisible();

  await pressButton(page, 'Edit recipe');
  await confirmDeletion(page);

  await pressButton(page, 'Cookbooks', 'tab');
  await pressButton(page, /^Breakfasts/);
  await expect(getVisibleText(page, 'This cookbook is empty')).toBeVisible();
});

test('"What I have" puts the best match first for a guest', async ({ openApp }) => {
  const page = await openApp({ path: '/recipes' });

  await addAvailableIngredients(page, 'pasta, cheese, milk, butter');

  await expect(page.getByRole('button', { name: /Serves/ }).first()).toHaveText(
    /^Macaroni cheese.*You have 4 of 5$/,
  );
});

test('Scaled missing ingredients of two recipes reach a list', async ({
  openApp,
  createShopper,
}) => {
  const page = await openApp({ path: '/recipes', shopper: await createShopper() });
  await addAvailableIngredients(page, 'pasta, cheese, olive oil');

  await openRecipe(page, 'Tomato pasta');
  await pressButton(page, 'Increase servings');
  await pressButton(page, 'Increase servings');
  await pressButton(page, 'Add to list');
  await pressButton(page, 'Add 1 item');
  await page.getByRole('heading', { name: 'Ingredients' }).waitFor();
  await pressButton(page, 'Back');
  await openRecipe(page, 'Greek salad');
  await pressButton(page, 'Add to list');
  await pressButton(page, 'Add 4 items');
  await page.getByRole('heading', { name: 'Ingredients' }).waitFor();
  await pressButton(page, 'Back');

  await pressButton(page, 'Lists', 'tab');
  await pressButton(page, /^Shopping list/);
  await expect(
    getVisibleText(page, /^600 g · for Tomato pasta.+3 · for Greek salad/),
  ).toBeVisible();
});

test('A rotated photo from the library is shown upright', async ({ openApp, createShopper }) => {
  const shopper = await createShopper();
  const fields = { title: 'Toast', servings: 1, ingredients: ['bread'], steps: ['Toast it.'] };
  const recipe = await shopper.put(`/recipes/${randomUUID()}`, fields);
  const buffer = await sharp({ create: { width: 60, height: 40, channels: 3, background: 'tan' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const page = await openApp({ path: `/recipes/${recipe.id}`, shopper });
  await pressButton(page, 'Edit recipe');

  const [fileChooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    pressButton(page, 'Library'),
  ]);
  await fileChooser.setFiles({ name: 'toast.jpg', mimeType: 'image/jpeg', buffer });
  await page.getByRole('img', { name: 'Recipe photo' }).waitFor();
  await pressButton(page, 'Save recipe');

  await expect(page.getByRole('img', { name: 'Toast' })).toHaveJSProperty('naturalWidth', 40);
});

test('A deleted cookbook leaves the Cookbooks tab', async ({ openApp, createShopper }) => {
  const shopper = await createShopper();
  await shopper.post('/cookbooks', { id: randomUUID(), name: 'Suppers' });
  const page = await openApp({ path: '/recipes', shopper });
  await openRecipe(page, 'Tomato pasta');
  await pressButton(page, 'Save');
  await pressButton(page, 'Suppers', 'checkbox');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await pressButton(page, 'Cookbooks', 'tab');
  await pressButton(page, 'Suppers 1 recipe');

  await confirmDeletion(page);

  await expect(getVisibleText(page, 'Create your first cookbook')).toBeVisible();
});
