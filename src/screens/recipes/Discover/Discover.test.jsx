import { fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  pressButton,
  renderApp,
  respondAfterDelay,
  TEST_USER,
  updateDevice,
} from '../../../testing';
import { PASTA_RECIPE, RECIPE_ROUTES } from '../testing';

const RECENT_PURCHASES = {
  items: [{ id: 'purchase-1', lines: [{ desc: 'SPNCH 200G', productName: 'Baby spinach 200 g' }] }],
};

function buildPromotion(productName, price) {
  return {
    id: productName,
    productName,
    price,
    validFrom: '2027-01-01',
    validTo: '2027-01-31',
    tags: [],
  };
}

function openDiscover({ user, routes } = {}) {
  return renderApp({
    path: '/recipes',
    user: { ...TEST_USER, ...user },
    routes: { ...RECIPE_ROUTES, 'GET /purchases/recent': RECENT_PURCHASES, ...routes },
  });
}

const getSearchParams = (server) => server.getRequests('GET /recipes').at(-1).params;

test('starts the tag filter from the taste preferences', async () => {
  const { server } = await openDiscover({ user: { tastePrefs: ['vegan', 'quick'] } });

  expect(getSearchParams(server).tags).toBe('vegan,quick');
});

test('resets the tag filter to newly saved taste preferences', async () => {
  const { server } = await openDiscover();
  await pressButton('Quick', 'checkbox');

  await pressButton('My tastes');
  await pressButton('Vegan', 'checkbox');
  await pressButton('Save');

  expect(getSearchParams(server).tags).toBe('vegan');
});

test('remembers the available ingredients after a restart', async () => {
  const { restartApp } = await openDiscover();
  await pressButton('Add Eggs');

  await restartApp();

  expect(await screen.findByRole('button', { name: 'Remove Eggs' })).toBeVisible();
});

test('adds comma-separated ingredients without duplicates', async () => {
  const { server } = await openDiscover();
  await pressButton('Add');

  await enterText('Ingredient', 'Leeks, feta, leek,');
  await pressButton('Show recipes');

  expect(getSearchParams(server).ingredients).toBe('Leeks,feta');
});

test('suggests an ingredient from a recent receipt', async () => {
  await openDiscover();

  expect(await screen.findByRole('button', { name: 'Add Spinach' })).toBeVisible();
});

test('ignores receipts when purchase suggestions are disabled', async () => {
  await openDiscover({ user: { purchaseSuggestionsEnabled: false } });
  await screen.findByText('Tomato pasta');

  expect(screen.queryByRole('button', { name: 'Add Spinach' })).toBeNull();
});

test('shows offers only on the missing ingredients of a recipe', async () => {
  const items = [buildPromotion('Spaghetti 500 g', '0.79'), buildPromotion('Tomatoes', '1.49')];
  const utcOffsets = [{ from: '2027-01-01T00:00:00Z', offsetMinutes: 0 }];
  await openDiscover({ routes: { 'GET /promotions': { items, utcOffsets } } });
  await pressButton('Add Pasta');

  await pressButton(/Tomato pasta/);

  expect(await screen.findByText(/On offer/)).toHaveTextContent('On offer €1.49');
});

test('keeps the display awake on a recipe', async () => {
  const { device } = await openDiscover();

  await pressButton(/Tomato pasta/);
  await advanceTime(0);

  expect(device.state.keepAwakeRequestCount).toBe(1);
});

test('loads a photo again when the connection returns', async () => {
  const recipe = { ...PASTA_RECIPE, photoUrl: 'https://images.bilberry.example/pasta.webp' };
  const { device } = await openDiscover({
    routes: { 'GET /me/recipe-library': { cookbooks: [], recipes: [recipe] } },
  });
  await pressButton(/Tomato pasta/);
  await updateDevice(device, { isOnline: false });
  fireEvent(screen.getByLabelText('Tomato pasta'), 'error', { nativeEvent: {} });
  expect(screen.queryByLabelText('Tomato pasta')).toBeNull();

  await updateDevice(device, { isOnline: true });

  expect(screen.getByLabelText('Tomato pasta')).toBeVisible();
});

test('leaves the loyalty card open when a slow save of the tastes completes', async () => {
  await openDiscover({ routes: { 'PATCH /me': respondAfterDelay(5000, TEST_USER) } });
  await pressButton('My tastes');
  await pressButton('Save');
  await pressButton('Show loyalty card');

  await advanceTime(5000);

  expect(screen.getByRole('heading', { name: 'Loyalty card' })).toBeVisible();
});

test("stores a change that is made after the phone's clock is set back", async () => {
  const { restartApp } = await openDiscover();
  jest.setSystemTime(new Date('2027-01-11T09:00:00Z'));
  await pressButton('Add Eggs');

  await restartApp();

  expect(await screen.findByRole('button', { name: 'Remove Eggs' })).toBeVisible();
});
