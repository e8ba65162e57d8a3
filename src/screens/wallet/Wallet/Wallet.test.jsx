import { screen } from '@testing-library/react-native';
import {
  failWithNetworkError,
  failWithStatus,
  pressButton,
  renderApp,
  updateDevice,
} from '../../../testing';
import { MASTERCARD, PAYMENT, VISA } from '../testing';

const ROUTES = {
  'GET /wallet/cards': { items: [VISA, MASTERCARD] },
  'POST /wallet/card-setups': { url: 'https://pay.example/setup' },
  'POST /wallet/cards': VISA,
  'PUT /wallet/default-card': MASTERCARD,
  'DELETE /wallet/cards/card-2': null,
};

function openWallet({ path = '/wallet', routes, device } = {}) {
  return renderApp({ path, routes: { ...ROUTES, ...routes }, device });
}

async function startRemoval(routes) {
  const app = await openWallet({ routes });
  await pressButton(/Mastercard ending 4444/);
  await pressButton('Remove card');
  return app;
}

test('saves nothing when the hosted page is closed', async () => {
  const { server, device } = await openWallet();

  await pressButton('Add a card');

  expect(device.getCalls('openHostedPage')).toEqual(['https://pay.example/setup']);
  expect(server.getRequests('POST /wallet/cards')).toEqual([]);
});

test('saves the card of a deep link that starts the app', async () => {
  const { server } = await openWallet({ path: '/wallet?providerToken=pm_1' });

  expect(server.getRequests('POST /wallet/cards')).toMatchObject([
    { data: { providerToken: 'pm_1' } },
  ]);
});

test('saves the card of a deep link that arrives after the browser has closed', async () => {
  const { device } = await openWallet();
  await pressButton('Add a card');

  await updateDevice(device, { incomingUrl: 'bilberry://wallet?providerToken=pm_1' });

  expect(await screen.findByText('Visa ending 4242 added')).toBeVisible();
});

test('retries a failed save without opening the hosted page again', async () => {
  const { server, device } = await openWallet({
    routes: { 'POST /wallet/cards': failWithNetworkError() },
    device: { hostedPageParams: { providerToken: 'pm_1' } },
  });
  await pressButton('Add a card');
  server.setRoutes(ROUTES);

  await pressButton('Retry');

  expect(await screen.findByText('Visa ending 4242 added')).toBeVisible();
  expect(device.getCalls('openHostedPage')).toHaveLength(1);
});

test('makes another card the default', async () => {
  const { server } = await openWallet();
  await pressButton(/Mastercard ending 4444/);

  await pressButton('Make default');

  expect(server.getRequests('PUT /wallet/default-card')[0].data).toEqual({ cardId: 'card-2' });
});

test('keeps a card when its removal is not confirmed', async () => {
  const { server } = await startRemoval();

  await pressButton('Cancel');

  expect(server.getRequests('DELETE /wallet/cards/card-2')).toEqual([]);
});

test('treats a card that is already gone as removed', async () => {
  await startRemoval({
    'DELETE /wallet/cards/card-2': failWithStatus(404, { code: 'WALLET_CARD_NOT_FOUND' }),
  });

  await pressButton('Remove');

  expect(await screen.findByText('Mastercard ending 4444 removed')).toBeVisible();
});

test('flags an expired card', async () => {
  const expiredCard = { ...MASTERCARD, expYear: 2026, isExpired: true };

  await openWallet({ routes: { 'GET /wallet/cards': { items: [VISA, expiredCard] } } });

  expect(await screen.findByText('Expired 03/26')).toBeVisible();
});

test('shows the refunded part of a payment', async () => {
  const payment = { ...PAYMENT, refundedAmount: '2.80' };

  await openWallet({ routes: { 'GET /wallet/payments': { items: [payment] } } });

  expect(await screen.findByText('€2.80 refunded')).toBeVisible();
});

test('shows the cards after a restart without a connection', async () => {
  const { restartApp } = await openWallet();

  await restartApp({ isOnline: false });

  expect(screen.getByText('Mastercard ending 4444')).toBeVisible();
});
