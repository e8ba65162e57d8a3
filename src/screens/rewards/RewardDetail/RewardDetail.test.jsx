import { screen } from '@testing-library/react-native';
import {
  failWithNetworkError,
  failWithStatus,
  pressButton,
  renderApp,
  updateDevice,
} from '../../../testing';
import { CARD, LOYALTY_ROUTES, REDEMPTION } from '../../loyalty/testing';

const REDEEM_ROUTE = 'POST /rewards/reward-1/redeem';

function openReward(routes) {
  return renderApp({ path: '/rewards/reward-1', routes: { ...LOYALTY_ROUTES, ...routes } });
}

function openRedemption(redemption) {
  const routes = { ...LOYALTY_ROUTES, 'GET /redemptions': { items: [redemption] } };
  return renderApp({ path: '/redemptions/redemption-1', routes });
}

async function redeemReward() {
  await pressButton('Redeem');
  await pressButton('Spend points');
}

function getSentIds(server) {
  return server.getRequests(REDEEM_ROUTE).map((request) => request.data.id);
}

test('sends the same id after a timeout and a restart, though the points are spent', async () => {
  const app = await openReward({ [REDEEM_ROUTE]: failWithNetworkError('ETIMEDOUT') });
  await redeemReward();
  app.server.setRoutes({ 'GET /loyalty/card': { ...CARD, pointsBalance: 0 } });
  await app.restartApp();

  await pressButton('Redeem');

  const [firstId] = getSentIds(app.server);
  expect(getSentIds(app.server)).toEqual([firstId, firstId]);
});

test('sends a new id after a refusal', async () => {
  const refusal = failWithStatus(409, { code: 'REWARD_COST_CHANGED' });
  const { server } = await openReward({ [REDEEM_ROUTE]: refusal });
  await redeemReward();

  await redeemReward();

  expect(new Set(getSentIds(server)).size).toBe(2);
});

test('sends a new id once the earlier redemption has been shown', async () => {
  const items = [];
  function storeRedemption({ data }) {
    items.unshift({ ...REDEMPTION, id: data.id });
    return items[0];
  }
  const app = await openReward({ [REDEEM_ROUTE]: storeRedemption, 'GET /redemptions': { items } });
  await redeemReward();
  await screen.findByText('1234 5678 9012');
  await app.restartApp();

  await redeemReward();

  expect(new Set(getSentIds(app.server)).size).toBe(2);
});

test('shows the new code when the connection drops right after Redeem', async () => {
  const { server } = await openReward({
    [REDEEM_ROUTE]: ({ data }) => ({ ...REDEMPTION, id: data.id }),
  });
  server.setRoutes({ 'GET /redemptions': failWithNetworkError() });

  await redeemReward();

  expect(await screen.findByText('1234 5678 9012')).toBeVisible();
});

test('stores the new code for offline use even if no later request completes', async () => {
  const { server, restartApp } = await openReward({ [REDEEM_ROUTE]: REDEMPTION });
  server.setRoutes({ 'GET /redemptions': failWithNetworkError() });
  await redeemReward();

  await restartApp({ isOnline: false, initialUrl: 'bilberry://redemptions/redemption-1' });

  expect(screen.getByText('1234 5678 9012')).toBeVisible();
});

test('disables Redeem offline and gives the reason', async () => {
  const { device } = await openReward();
  await screen.findByText('Teapot');

  await updateDevice(device, { isOnline: false });

  expect(screen.getByRole('button', { name: 'Redeem' })).toBeDisabled();
  expect(screen.getByText('Redeeming needs a connection.')).toBeVisible();
});

test('explains a reward that has left the catalogue', async () => {
  await openReward({ 'GET /rewards': { items: [] } });

  expect(await screen.findByText("This reward isn't available")).toBeVisible();
});

test('shows the redemption code after an offline cold start', async () => {
  const { restartApp } = await openRedemption(REDEMPTION);

  await restartApp({ isOnline: false });

  expect(screen.getByText('1234 5678 9012')).toBeVisible();
});

test('hides the code of a pending redemption that is past its expiry', async () => {
  await openRedemption({ ...REDEMPTION, expiresAt: '2027-01-11T09:00:00.000Z' });

  expect(await screen.findByText('Expired')).toBeVisible();
  expect(screen.queryByLabelText('Collection code')).toBeNull();
});
