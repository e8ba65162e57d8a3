import { screen } from '@testing-library/react-native';
import { failWithStatus, pressButton, renderApp, TEST_USER } from '../../../testing';
import { OFFER_ROUTES } from '../../flyers/testing';

const USER_WITH_STORE = { ...TEST_USER, favouriteStoreId: 'store-1' };

test.each([
  ['Anna Rossi', 'Hello, Anna'],
  ['', 'Hello'],
])('greets the displayName "%s" with "%s"', async (displayName, expectedGreeting) => {
  await renderApp({ user: { ...TEST_USER, displayName } });

  expect(screen.getByText(expectedGreeting)).toBeVisible();
});

test('requests the flyers of the favourite store before the store has loaded', async () => {
  const { server } = await renderApp({ user: USER_WITH_STORE });

  expect(server.getRequests('GET /flyers')).toMatchObject([{ params: { storeId: 'store-1' } }]);
});

test('shows the chain-wide flyers when the favourite store is withdrawn', async () => {
  const rejectStore = failWithStatus(404, { code: 'STORE_NOT_FOUND' });
  await renderApp({
    user: USER_WITH_STORE,
    routes: {
      'GET /stores/store-1': rejectStore,
      'GET /flyers': ({ params }) => (params.storeId ? rejectStore() : OFFER_ROUTES['GET /flyers']),
    },
  });

  expect(await screen.findByText('Fresh picks')).toBeVisible();
});

test('opens a flyer for the first time without a connection', async () => {
  const { restartApp } = await renderApp({ routes: OFFER_ROUTES });
  await screen.findByText('Fresh picks');
  await restartApp({ isOnline: false });

  await pressButton(/^Fresh picks flyer/);

  expect(await screen.findByText(/^Page 1 of 2/)).toBeVisible();
});

test('hides the shortcut of a feature that the server lacks', async () => {
  const config = { currency: 'EUR', features: { wallet: false, ordering: true } };
  await renderApp({ routes: { 'GET /config': config } });

  expect(await screen.findByLabelText('Shop online')).toBeVisible();
  expect(screen.queryByLabelText('Pay')).toBeNull();
});
