import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  failWithStatus,
  pressButton,
  renderApp,
  respondAfterDelay,
  updateDevice,
} from '../../../testing';
import { CARD, LOYALTY_ROUTES, REWARD } from '../testing';

async function openCard(routes) {
  const app = await renderApp({ path: '/card', routes: { ...LOYALTY_ROUTES, ...routes } });
  await screen.findByText('2990 0048 1726 6');
  return app;
}

async function submitLinkForm({ cardNumber, response }) {
  const app = await openCard({ 'POST /loyalty/linked-cards': response });
  await pressButton(/I already have a card/);
  await enterText('Card number', cardNumber);
  await enterText('PIN', '0421');
  await pressButton('Link card');
  return app;
}

test('shows the card with the time of its balance after an offline cold start', async () => {
  const { restartApp } = await openCard();

  await restartApp({ isOnline: false });

  expect(screen.getByLabelText('Loyalty card barcode')).toBeVisible();
  expect(screen.getByText(/^Last updated \d/)).toBeVisible();
});

test('does not mark a fresh balance as stale', async () => {
  await openCard();

  expect(screen.queryByText(/Last updated/)).toBeNull();
});

test('raises the brightness and keeps the display on', async () => {
  const { device } = await openCard();

  expect(device.state).toMatchObject({ brightnessRequestCount: 1, keepAwakeRequestCount: 1 });
});

test('restores the display on leaving the card', async () => {
  const { device } = await openCard();

  await pressButton(/Your receipts and savings/);

  expect(device.state).toMatchObject({ brightnessRequestCount: 0, keepAwakeRequestCount: 0 });
});

test('restores the display in the background', async () => {
  const { device } = await openCard();

  await updateDevice(device, { isForeground: false });

  expect(device.state).toMatchObject({ brightnessRequestCount: 0, keepAwakeRequestCount: 0 });
});

test('updates the balance on a socket event', async () => {
  const { server, emitSocketEvent } = await openCard();
  server.setRoutes({ 'GET /loyalty/card': { ...CARD, pointsBalance: 1282 } });

  await emitSocketEvent('loyalty:changed', { pointsBalance: 1282 });

  expect(await screen.findByText('1,282')).toBeVisible();
});

test('updates the balance on a socket event that arrives during a request', async () => {
  const { server, emitSocketEvent } = await openCard();
  server.setRoutes({ 'GET /loyalty/card': respondAfterDelay(500, CARD) });
  await emitSocketEvent('loyalty:changed', { pointsBalance: 1240 });
  server.setRoutes({ 'GET /loyalty/card': { ...CARD, pointsBalance: 1282 } });

  await emitSocketEvent('loyalty:changed', { pointsBalance: 1282 });
  await advanceTime(500);

  expect(await screen.findByText('1,282')).toBeVisible();
});

test('polls the balance when no socket event arrives', async () => {
  const { server } = await openCard();
  server.setRoutes({ 'GET /loyalty/card': { ...CARD, pointsBalance: 1282 } });

  await advanceTime(30_000);

  expect(await screen.findByText('1,282')).toBeVisible();
});

test('shows the progress to the next reward on Home', async () => {
  const rewards = [REWARD, { ...REWARD, id: 'reward-2', name: 'Coffee maker', pointsCost: 1500 }];

  await renderApp({ routes: { ...LOYALTY_ROUTES, 'GET /rewards': { items: rewards } } });

  expect(await screen.findByText('Coffee maker · 260 points to go')).toBeVisible();
});

test('shows an incomplete card number beside its field', async () => {
  await submitLinkForm({ cardNumber: '6340', response: CARD });

  expect(await screen.findByText('Enter all 13 digits.')).toBeVisible();
});

test('keeps the typed card number when the server refuses the link', async () => {
  const response = failWithStatus(400, { message: 'They do not match.' });

  await submitLinkForm({ cardNumber: '6340 0000 0000 1', response });

  expect(await screen.findByText('They do not match.')).toBeVisible();
  expect(screen.getByLabelText('Card number')).toHaveDisplayValue('6340 0000 0000 1');
});
