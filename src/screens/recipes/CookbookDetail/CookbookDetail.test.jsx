import { screen } from '@testing-library/react-native';
import { enterText, failWithStatus, hangRequest, pressButton, renderApp } from '../../../testing';
import { COOKBOOK, RECIPE_ROUTES } from '../testing';

const ENTRY_PATH = '/cookbooks/cookbook-1/recipes/recipe-1';

async function openCookbook(routes) {
  const app = await renderApp({ path: '/cookbooks/cookbook-1', routes: RECIPE_ROUTES });
  await screen.findByText('Tomato pasta');
  // The refetch after a write stays pending, so the screen shows the write's own result.
  app.server.setRoutes({ 'GET /me/recipe-library': hangRequest, ...routes });
  return app;
}

async function renameCookbook(name) {
  await pressButton('Rename');
  await enterText('Name', name);
  await pressButton('Save');
}

test('opens a saved recipe offline that was never opened on this phone', async () => {
  const { restartApp } = await openCookbook();
  await restartApp({ isOnline: false });

  await pressButton(/^Tomato pasta/);

  expect(await screen.findByText('Boil the pasta.')).toBeVisible();
});

test('shows the new name after renaming', async () => {
  await openCookbook({ 'PATCH /cookbooks/cookbook-1': ({ data }) => ({ ...COOKBOOK, ...data }) });

  await renameCookbook('Baking');

  expect(await screen.findByRole('heading', { name: 'Baking' })).toBeVisible();
});

test('shows why a name was refused', async () => {
  const refusal = failWithStatus(409, { code: 'COOKBOOK_NAME_TAKEN', message: 'Already used.' });
  await openCookbook({ 'PATCH /cookbooks/cookbook-1': refusal });

  await renameCookbook('Baking');

  expect(await screen.findByText('Already used.')).toBeVisible();
});

test('keeps a typed name when the user declines to discard it', async () => {
  await openCookbook();
  await pressButton('Rename');
  await enterText('Name', 'Baking');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Baking');
});

test('restores a removed recipe with Undo', async () => {
  await openCookbook({
    [`DELETE ${ENTRY_PATH}`]: { ...COOKBOOK, recipeIds: [] },
    [`PUT ${ENTRY_PATH}`]: COOKBOOK,
  });
  await pressButton('Remove Tomato pasta');
  await screen.findByText('This cookbook is empty');

  await pressButton('Undo');

  expect(await screen.findByText('Tomato pasta')).toBeVisible();
});
