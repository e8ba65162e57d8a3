import { screen } from '@testing-library/react-native';
import { enterText, failWithNetworkError, pressButton, renderApp } from '../../testing';
import { OFFER_ROUTES } from './testing';

// Midnight at the store on the day after the test week. It is still Sunday on the phone.
const AFTER_TEST_WEEK = new Date('2027-01-17T23:00:00Z');

function renderPath(path, routes) {
  return renderApp({ path, user: null, routes: { ...OFFER_ROUTES, ...routes } });
}

async function restartOffline(app, instant) {
  jest.setSystemTime(instant);
  await app.restartApp({ isOnline: false });
}

function listOfferLabels() {
  return screen.queryAllByText(/^(Avocado|Butter)$/).map((element) => element.props.children);
}

test('names an offer with its prices and its last day', async () => {
  await renderPath('/offers');

  expect(await screen.findByLabelText('Avocado, €0.99, was €1.49. Until Sunday')).toBeVisible();
  expect(screen.getByLabelText('Butter, €2.19. Ends today')).toBeVisible();
});

test('filters the offers by search text', async () => {
  await renderPath('/offers');

  await enterText('Search offers', 'but');

  expect(listOfferLabels()).toEqual(['Butter']);
});

test('filters the offers by category', async () => {
  await renderPath('/offers');

  await pressButton('Fruit', 'checkbox');

  expect(listOfferLabels()).toEqual(['Avocado']);
});

test('opens the promotion of a deep link', async () => {
  await renderPath('/offers?promotionId=promotion-1');

  expect(await screen.findByText('You save €0.50')).toBeVisible();
});

test('explains a deep link to a promotion that has ended', async () => {
  await renderPath('/offers?promotionId=promotion-0');

  expect(await screen.findByText('That offer has ended.')).toBeVisible();
});

test('hides only the cached promotions that have ended', async () => {
  const app = await renderPath('/offers');
  await screen.findByText('Butter');

  await restartOffline(app, new Date('2027-01-12T10:00:00Z'));

  expect(listOfferLabels()).toEqual(['Avocado']);
});

test('shows a cached flyer on Home without a connection', async () => {
  const app = await renderPath('/');
  await screen.findByText('Fresh picks');

  await restartOffline(app, new Date('2027-01-17T22:59:00Z'));

  expect(screen.getByLabelText('Fresh picks flyer. Ends today')).toBeVisible();
});

test("hides a cached flyer on Home after the store's midnight", async () => {
  const app = await renderPath('/');
  await screen.findByText('Fresh picks');

  await restartOffline(app, AFTER_TEST_WEEK);

  expect(screen.queryByText('Fresh picks')).toBeNull();
});

test('does not open a cached flyer that has ended', async () => {
  const app = await renderPath('/flyers/flyer-1');
  await screen.findByText('Page 1 of 2 · Until Sunday');

  await restartOffline(app, AFTER_TEST_WEEK);

  expect(screen.getByText('This flyer has ended')).toBeVisible();
});

test('turns the page of a flyer with a button', async () => {
  await renderPath('/flyers/flyer-1');

  await pressButton('Next page');

  expect(screen.getByText('Page 2 of 2 · Until Sunday')).toBeVisible();
});

test('loads a flyer from the retry banner after a network error', async () => {
  const { server } = await renderPath('/flyers/flyer-1', {
    'GET /flyers/flyer-1': failWithNetworkError(),
  });
  server.setRoutes(OFFER_ROUTES);

  await pressButton('Retry');

  expect(await screen.findByText('Page 1 of 2 · Until Sunday')).toBeVisible();
});
