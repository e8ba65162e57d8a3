import { screen } from '@testing-library/react-native';
import { enterText, failWithNetworkError, pressButton, renderApp } from '../../../testing';
import { PERSONAL_RECIPE, RECIPE_ROUTES } from '../testing';

const SAVE_ROUTE = 'PUT /recipes/recipe-2';

async function openEditor({ routes, device } = {}) {
  const app = await renderApp({
    path: '/recipe-editor?recipeId=recipe-2',
    routes: { ...RECIPE_ROUTES, [SAVE_ROUTE]: PERSONAL_RECIPE, ...routes },
    device,
  });
  await screen.findByLabelText('Title');
  return app;
}

async function saveRecipe(server) {
  await pressButton('Save recipe');
  return server.getRequests(SAVE_ROUTE)[0].data;
}

test('fills one row per pasted line, before the following rows', async () => {
  const { server } = await openEditor();

  await enterText('Name of ingredient 1', '1 1/2 cups flour\r\n\r\n2-3 eggs\r\n');

  expect((await saveRecipe(server)).ingredients).toEqual([
    { name: 'flour', qty: 1.5, maxQty: null, unit: 'cups' },
    { name: 'eggs', qty: 2, maxQty: 3, unit: '' },
    { name: 'tomatoes', qty: 400, maxQty: null, unit: 'g' },
  ]);
});

test.each([
  ['Quantity of ingredient 2', '1/0', 'Enter a quantity like 2, 0.5 or 1 1/2.'],
  ['Name of ingredient 2', ' ', 'Enter the name of this ingredient.'],
  ['Title', ' ', 'Give your recipe a title.'],
])('shows an error when "%s" is "%s"', async (label, text, expectedMessage) => {
  await openEditor();
  await enterText(label, text);

  await pressButton('Save recipe');

  expect(await screen.findByText(expectedMessage)).toBeVisible();
});

test('saves the steps in their new order', async () => {
  const { server } = await openEditor();

  await pressButton('Move step 2 up');

  expect((await saveRecipe(server)).steps).toEqual(['Add the tomatoes.', 'Boil the pasta.']);
});

test('keeps the draft when saving fails', async () => {
  await openEditor({ routes: { [SAVE_ROUTE]: failWithNetworkError() } });
  await enterText('Title', 'Better pasta');

  await pressButton('Save recipe');
  await screen.findByRole('button', { name: 'Retry' });

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Better pasta');
});

test('keeps the draft when the user declines to discard it', async () => {
  await openEditor();
  await enterText('Title', 'Better pasta');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Better pasta');
});

test('closes when the user discards the draft', async () => {
  await openEditor();
  await enterText('Title', 'Better pasta');

  await pressButton('Back');
  await pressButton('Discard');

  expect(screen.queryByLabelText('Title')).toBeNull();
});

test('links to the settings when the camera is denied', async () => {
  await openEditor({ device: { cameraPermission: 'denied' } });

  await pressButton('Camera');

  expect(screen.getByRole('button', { name: 'Open settings' })).toBeVisible();
});
