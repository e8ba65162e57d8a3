import assert from 'node:assert/strict';
import { test } from 'node:test';
import { groupDigits } from '@bilberry/domain';
import { createStore } from '../../../testing/factories.js';
import {
  createCardholder,
  createReward,
  getPointsBalance,
  redeemReward,
} from '../../../testing/loyalty.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();
const { pos } = server;

/** Returns a `user` who has spent all of their 500 points on a pending redemption. */
async function createPendingRedemption() {
  const user = await createCardholder(server, { pointsBalance: 500 });
  const reward = await createReward(server, { name: 'Teapot', pointsCost: 500 });
  const { id, redemptionCode } = (await redeemReward(user, reward.id)).json();
  const posUrl = `/pos/redemptions/${redemptionCode}`;
  return { user, reward, redemptionCode, posUrl, cancelUrl: `/redemptions/${id}/cancel` };
}

test('tells the POS the reward of a code that is typed with spaces', async () => {
  const { redemptionCode } = await createPendingRedemption();

  const response = await pos.get(encodeURI(`/pos/redemptions/${groupDigits(redemptionCode)}`));

  assert.equal(response.json().rewardName, 'Teapot');
});

test('rejects an unknown redemptionCode', async () => {
  const response = await pos.post('/pos/redemptions/000/confirm', { scanId: 'S1' });

  assert.equal(response.statusCode, 404);
});

test('recognises the replay of a confirmation', async () => {
  const { posUrl } = await createPendingRedemption();
  await pos.post(`${posUrl}/confirm`, { scanId: 'S1' });

  const response = await pos.post(`${posUrl}/confirm`, { scanId: 'S1' });

  assert.equal(response.json().status, 'confirmed');
});

test('accepts one of two simultaneous scans', async () => {
  const { posUrl } = await createPendingRedemption();

  const responses = await Promise.all(
    ['S1', 'S2'].map((scanId) => pos.post(`${posUrl}/confirm`, { scanId })),
  );

  assert.deepEqual(responses.map((response) => response.statusCode).sort(), [200, 409]);
});

test('rejects the same scanId from another store', async () => {
  const { posUrl } = await createPendingRedemption();
  const otherPos = await server.createKeyClient('pos', (await createStore(server)).storeCode);
  await pos.post(`${posUrl}/confirm`, { scanId: 'S1' });

  const response = await otherPos.post(`${posUrl}/confirm`, { scanId: 'S1' });

  assert.equal(response.json().code, 'REDEMPTION_ALREADY_CONFIRMED');
});

test('restores the points when the POS reports a failure', async () => {
  const { user, posUrl } = await createPendingRedemption();

  await pos.post(`${posUrl}/fail`);

  assert.equal(await getPointsBalance(user), 500);
});

test('restores the points paid on cancellation, not the current pointsCost', async () => {
  const { user, reward, cancelUrl } = await createPendingRedemption();
  await createReward(server, { rewardCode: reward.rewardCode, pointsCost: 900 });

  await user.post(cancelUrl);

  assert.equal(await getPointsBalance(user), 500);
});

test('restores the points after 14 days', async () => {
  const { user } = await createPendingRedemption();
  server.clock.advanceTime({ days: 14 });

  await server.runJob('expireRedemptions');

  assert.equal(await getPointsBalance(user), 500);
});

test('keeps the reservation until 14 days have passed', async () => {
  const { user } = await createPendingRedemption();
  server.clock.advanceTime({ days: 13, hours: 23, minutes: 59 });

  await server.runJob('expireRedemptions');

  assert.equal(await getPointsBalance(user), 0);
});

test('restores the points once when failure, cancellation and expiry coincide', async () => {
  const { user, posUrl, cancelUrl } = await createPendingRedemption();
  server.clock.advanceTime({ days: 14 });

  await Promise.all([
    pos.post(`${posUrl}/fail`),
    user.post(cancelUrl),
    server.runJob('expireRedemptions'),
  ]);

  assert.equal(await getPointsBalance(user), 500);
});

test('rejects an expired code before the job has run', async () => {
  const { posUrl } = await createPendingRedemption();
  server.clock.advanceTime({ days: 14 });

  const response = await pos.post(`${posUrl}/confirm`, { scanId: 'S1' });

  assert.deepEqual(response.json().details, { failureReason: 'expired' });
});

test('rejects the cancellation of a confirmed redemption', async () => {
  const { user, posUrl, cancelUrl } = await createPendingRedemption();
  await pos.post(`${posUrl}/confirm`, { scanId: 'S1' });

  const response = await user.post(cancelUrl);

  assert.equal(response.json().code, 'REDEMPTION_ALREADY_CONFIRMED');
  assert.equal(await getPointsBalance(user), 0);
});

test("rejects the cancellation of another user's redemption", async () => {
  const { cancelUrl } = await createPendingRedemption();
  const otherUser = await createCardholder(server);

  const response = await otherUser.post(cancelUrl);

  assert.equal(response.statusCode, 404);
});
