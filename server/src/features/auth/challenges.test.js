import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();
const OTHER_IP_ADDRESS = '127.0.0.2';

function postEmail(email, remoteAddress) {
  return server.guest.post('/auth/codes', { email }, { remoteAddress });
}

function postEmails(email, requestCount, remoteAddress) {
  return Promise.all(Array.from({ length: requestCount }, () => postEmail(email, remoteAddress)));
}

async function requestChallenge(email, remoteAddress) {
  const response = await postEmail(email, remoteAddress);
  const [verificationCode] = /\d{8}/.exec(server.mailbox.messages.at(-1).text);
  return { challengeId: response.json().challengeId, verificationCode };
}

function submitCode(challenge, remoteAddress) {
  return server.guest.post('/auth/sessions', challenge, { remoteAddress });
}

function submitWrongCodes(challenge, attemptCount, remoteAddress) {
  const verificationCode = challenge.verificationCode === '00000000' ? '00000001' : '00000000';
  return Promise.all(
    Array.from({ length: attemptCount }, () =>
      submitCode({ ...challenge, verificationCode }, remoteAddress),
    ),
  );
}

async function exhaustFailureLimit(email, remoteAddress) {
  for (let index = 0; index < 3; index += 1) {
    await submitWrongCodes(await requestChallenge(email, remoteAddress), 5, remoteAddress);
  }
}

test('exchanges the emailed code for a working session token', async () => {
  const challenge = await requestChallenge('first@example.com');

  const response = await submitCode(challenge);

  assert.equal(response.statusCode, 201);
  const profile = await server.createClient(response.json().token).get('/me');
  assert.equal(profile.json().email, 'first@example.com');
});

test('matches an address regardless of case and surrounding spaces', async () => {
  const first = await submitCode(await requestChallenge('case@example.com'));

  const second = await submitCode(await requestChallenge('  CASE@Example.com '));

  assert.equal(second.json().user.id, first.json().user.id);
});

test('rejects a string with two addresses', async () => {
  const response = await postEmail('a@example.com, b@example.com');

  assert.equal(response.json().code, 'INVALID_EMAIL');
});

test('accepts a code once under simultaneous requests', async () => {
  const challenge = await requestChallenge('once@example.com');

  const responses = await Promise.all([submitCode(challenge), submitCode(challenge)]);

  assert.deepEqual(responses.map((response) => response.statusCode).sort(), [201, 400]);
});

test('rejects a code after 10 minutes', async () => {
  const challenge = await requestChallenge('expired@example.com');
  server.clock.advanceTime({ minutes: 10 });

  const response = await submitCode(challenge);

  assert.equal(response.json().code, 'VERIFICATION_CODE_EXPIRED');
});

test('accepts the correct code on the fifth attempt', async () => {
  const challenge = await requestChallenge('fifth@example.com');
  await submitWrongCodes(challenge, 4);

  const response = await submitCode(challenge);

  assert.equal(response.statusCode, 201);
});

test('rejects the correct code on the sixth attempt', async () => {
  const challenge = await requestChallenge('sixth@example.com');
  await submitWrongCodes(challenge, 5);

  const response = await submitCode(challenge);

  assert.equal(response.json().code, 'VERIFICATION_CODE_EXPIRED');
});

test('keeps a code valid after requests and failures from another IP address', async () => {
  const challenge = await requestChallenge('owner@example.com');
  await exhaustFailureLimit('owner@example.com', OTHER_IP_ADDRESS);

  const response = await submitCode(challenge);

  assert.equal(response.statusCode, 201);
});

test('does not reset the failure count for a new code', async () => {
  await exhaustFailureLimit('failures@example.com');

  const response = await submitCode(await requestChallenge('failures@example.com'));

  assert.equal(response.statusCode, 429);
  assert.equal(response.headers['retry-after'], '3600');
});

test('limits simultaneous code requests per email and IP address to 10', async () => {
  const responses = await postEmails('burst@example.com', 15);

  assert.equal(responses.filter((response) => response.statusCode === 202).length, 10);
});

test('limits code requests per email to 40 across IP addresses', async () => {
  await Promise.all(
    [3, 4, 5, 6].map((octet) => postEmails('total@example.com', 10, `127.0.0.${octet}`)),
  );

  const response = await postEmail('total@example.com');

  assert.equal(response.statusCode, 429);
});

test('accepts code requests again after the rolling window', async () => {
  await postEmails('window@example.com', 10);
  server.clock.advanceTime({ hours: 1 });

  const response = await postEmail('window@example.com');

  assert.equal(response.statusCode, 202);
});
