import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  failWithNetworkError,
  pressButton,
  renderApp,
  updateDevice,
} from '../../../testing';
import { MASTERCARD, PAYMENT, VISA } from '../testing';

const TOKEN_ROUTE = 'POST /wallet/pay-token';
const STATUS_ROUTE = 'GET /wallet/pay-tokens/token-1';

// By expiresAt, the phone's clock is a year ahead of the server's.
const TOKEN = { id: 'token-1', payToken: 'pay_1', expiresAt: '2026-01-11T10:02:00Z', card: VISA };

async function openPay({ routes, device = {} } = {}) {
  const app = await renderApp({
    path: '/wallet',
    routes: {
      'GET /wallet/cards': { items: [VISA, MASTERCARD] },
      'GET /wallet/payments': { items: [] },
      [TOKEN_ROUTE]: TOKEN,
      [STATUS_ROUTE]: { status: 'issued', payment: null },
      ...routes,
    },
  });
  await updateDevice(app.device, device);
  await pressButton('Pay in store');
  await advanceTime(0);
  return app;
}

function setPayment(server, fields) {
  server.setRoutes({ [STATUS_ROUTE]: { status: 'used', payment: { ...PAYMENT, ...fields } } });
}

test('counts down 120 seconds with a wrong phone clock', async () => {
  await openPay();

  await advanceTime(119_000);

  expect(screen.getByText('Expires in 0:01')).toBeVisible();
});

test('expires the code although the phone clock is set back', async () => {
  await openPay();

  jest.setSystemTime(new Date('2027-01-11T09:00:00Z'));
  await advanceTime(120_000);

  expect(screen.getByText('This code has expired')).toBeVisible();
});

test('expires the code after time in the background, where no timer runs', async () => {
  const { device } = await openPay();
  await updateDevice(device, { isForeground: false });

  jest.setSystemTime(new Date('2027-01-11T10:03:00Z'));
  await updateDevice(device, { isForeground: true });

  expect(screen.getByText('This code has expired')).toBeVisible();
});

test('raises the brightness only until the server expires the code', async () => {
  const { device, server } = await openPay();
  expect(device.state.brightnessRequestCount).toBe(1);

  server.setRoutes({ [STATUS_ROUTE]: { status: 'expired', payment: null } });
  await advanceTime(2000);

  expect(device.state.brightnessRequestCount).toBe(0);
});

test('asks for confirmation again for the code of another card', async () => {
  const { device, server } = await openPay();

  await pressButton(/Mastercard ending 4444/);

  expect(device.getCalls('confirmIdentity')).toHaveLength(2);
  expect(server.getRequests(TOKEN_ROUTE)[1].data).toEqual({ cardId: 'card-2' });
});

test('requests no token and does not prompt again after a cancelled prompt', async () => {
  const { device, server } = await openPay({ device: { authenticationResult: 'unconfirmed' } });

  expect(device.getCalls('confirmIdentity')).toHaveLength(1);
  expect(server.getRequests(TOKEN_ROUTE)).toEqual([]);
});

test('explains that a phone without a screen lock cannot pay', async () => {
  await openPay({ device: { authenticationResult: 'noScreenLock' } });

  expect(screen.getByText('Set a screen lock to pay')).toBeVisible();
});

test('needs a connection when the phone is offline', async () => {
  await openPay({ device: { isOnline: false } });

  expect(screen.getByText('Payment needs a connection')).toBeVisible();
});

test('does not prompt above the loyalty card when the connection returns', async () => {
  const { device } = await openPay({ device: { isOnline: false } });
  await pressButton('Show my loyalty card');

  await updateDevice(device, { isOnline: true });

  expect(device.getCalls('confirmIdentity')).toEqual([]);
});

test('needs a connection when the server is unreachable', async () => {
  await openPay({ routes: { [TOKEN_ROUTE]: failWithNetworkError() } });

  expect(screen.getByText('Payment needs a connection')).toBeVisible();
});

test('keeps the code when the connection drops at the checkout', async () => {
  const { device } = await openPay();

  await updateDevice(device, { isOnline: false });
  await advanceTime(2000);

  expect(screen.getByLabelText('Payment code')).toBeVisible();
});

test('opens the hosted page when the only card has expired', async () => {
  const { device } = await openPay({
    routes: {
      'GET /wallet/cards': { items: [{ ...VISA, isExpired: true }] },
      'POST /wallet/card-setups': { url: 'https://pay.example/setup' },
    },
  });

  await pressButton('Add a card');

  expect(device.getCalls('openHostedPage')).toEqual(['https://pay.example/setup']);
});

test.each([
  ['pending', 'Confirming your payment'],
  ['approved', 'Paid'],
  ['declined', 'Payment declined'],
  ['cancelled', 'Payment cancelled'],
])('shows the status %s after a socket event', async (status, expectedTitle) => {
  const { server, emitSocketEvent } = await openPay();

  setPayment(server, { status });
  await emitSocketEvent('payment:changed');
  await advanceTime(0);

  expect(screen.getByText(expectedTitle)).toBeVisible();
});

test('shows the paid amount by polling when the socket event is lost', async () => {
  const { server } = await openPay();

  setPayment(server);
  await advanceTime(2000);

  expect(screen.getByText('€42.80')).toBeVisible();
});

test('shows the points when the receipt arrives', async () => {
  const { server, emitSocketEvent } = await openPay();

  setPayment(server, { purchaseId: 'purchase-1', points: 42 });
  await emitSocketEvent('loyalty:changed', { pointsBalance: 42 });
  await advanceTime(0);

  expect(screen.getByText('You earned 42 points')).toBeVisible();
});

test('stops polling once the receipt has arrived', async () => {
  const { server } = await openPay();
  setPayment(server, { purchaseId: 'purchase-1', points: 42 });
  await advanceTime(2000);
  const requestCount = server.getRequests(STATUS_ROUTE).length;

  await advanceTime(10_000);

  expect(server.getRequests(STATUS_ROUTE)).toHaveLength(requestCount);
});
