import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { createUser } from '../../../testing/factories.js';
import { startTestServer } from '../../../testing/testServer.js';

const server = await startTestServer();

const REVIEW_ID = '7d1b4a52-6c1e-4c55-9a53-0d6f3f1f8a10';
const REVIEW = { stars: 4, comment: 'Handy <b>lists</b> 🫐', appVersion: '1.2.3' };

beforeEach(() => server.db.query('DELETE FROM app_reviews'));

function postReview(fields, options) {
  return server.guest.post('/reviews', { ...REVIEW, ...fields }, options);
}

async function listReviews() {
  return (await server.admin.get('/admin/reviews')).json().items;
}

test("stores a guest's review with the app version", async () => {
  await postReview({ id: REVIEW_ID });

  const response = await server.admin.get(`/admin/reviews/${REVIEW_ID}`);

  assert.deepEqual(response.json(), {
    id: REVIEW_ID,
    userId: null,
    stars: 4,
    comment: 'Handy <b>lists</b> 🫐',
    appVersion: '1.2.3',
    at: '2027-01-11T10:00:00.000Z',
  });
});

test('records the signed-in user as the author', async () => {
  const user = await createUser(server);

  const response = await user.post('/reviews', { stars: 5, appVersion: '1.2.3' });

  assert.equal(response.json().userId, user.id);
});

test('stores simultaneous requests with one id once', async () => {
  const responses = await Promise.all([1, 2, 3].map(() => postReview({ id: REVIEW_ID })));

  assert.deepEqual(responses.map((response) => response.statusCode).sort(), [200, 200, 201]);
});

test('rejects a stored id with other content', async () => {
  await postReview({ id: REVIEW_ID });

  const response = await postReview({ id: REVIEW_ID, stars: 1 });

  assert.equal(response.json().code, 'IDEMPOTENCY_CONFLICT');
});

for (const [description, fields] of [
  ['0 stars', { stars: 0 }],
  ['6 stars', { stars: 6 }],
  ['a comment of 501 characters', { comment: 'a'.repeat(501) }],
]) {
  test(`rejects a review with ${description}`, async () => {
    assert.equal((await postReview(fields)).statusCode, 400);
  });
}

test('rejects the 61st review from one address in an hour', async () => {
  const options = { remoteAddress: '192.0.2.1' };
  for (let index = 0; index < 60; index += 1) await postReview({}, options);

  const response = await postReview({}, options);

  assert.equal(response.json().code, 'TOO_MANY_ATTEMPTS');
  assert.equal((await listReviews()).length, 60);
});

test('lists the newest review first', async () => {
  await postReview({ stars: 1 });
  server.clock.advanceTime({ minutes: 1 });
  await postReview({ stars: 2 });

  assert.deepEqual(
    (await listReviews()).map((review) => review.stars),
    [2, 1],
  );
});

test('deletes a review for the back office', async () => {
  await postReview({ id: REVIEW_ID });

  await server.admin.delete(`/admin/reviews/${REVIEW_ID}`);

  assert.deepEqual(await listReviews(), []);
});

test('reads null in an optional field as omitted', async () => {
  const response = await postReview({ id: null, comment: null });

  assert.equal(response.json().comment, '');
});
