import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { connect } from 'node:net';
import { Readable } from 'node:stream';
import { text as readText } from 'node:stream/consumers';
import { after, before, describe, test } from 'node:test';
import { lockTable, runDuringOutage } from '../testing/databaseFaults.js';
import { createUser } from '../testing/factories.js';
import { startTestServer } from '../testing/testServer.js';
import { waitUntil } from '../testing/waitUntil.js';
import { createAdapterPool } from './clients/adapterPool.js';
import { enqueueJob } from './jobs/queries.js';
import { buildLoggerOptions } from './plugins/logging.js';

const server = await startTestServer({
  DATABASE_POOL_SIZE: 2,
  DATABASE_QUEUE_LIMIT: 5,
  REQUEST_TIMEOUT_MS: 500,
  LOG_LEVEL: 'silent',
});
const { config } = server.context;
const metricsClient = await server.createKeyClient('metrics');

/** Writes `requestText` to a new connection and returns what arrives until the server closes it. */
function sendRawRequest(requestText) {
  const socket = connect(server.app.server.address().port, '127.0.0.1');
  socket.write(requestText);
  return readText(socket);
}

function waitUntilStatus(url, statusCode) {
  return waitUntil(async () => {
    const response = await server.guest.get(url);
    return response.statusCode === statusCode && response;
  });
}

test('forbids caching a personal response', async () => {
  const user = await createUser(server);

  assert.equal((await user.get('/loyalty/card')).headers['cache-control'], 'no-store');
});

for (const contentType of ['application/json', 'application/x-www-form-urlencoded']) {
  test(`accepts Content-Type ${contentType} without a body`, async () => {
    const user = await createUser(server);
    const headers = { 'content-type': contentType };

    const response = await user.delete('/auth/sessions/current', undefined, { headers });

    assert.equal(response.statusCode, 204);
  });
}

test('answers a write with 401 if its account is deleted after authentication', async () => {
  const user = await createUser(server);
  async function* streamBody() {
    await user.delete('/me');
    yield JSON.stringify({ id: randomUUID(), name: 'Weekly shop' });
  }
  const headers = { 'content-type': 'application/json' };

  const response = await user.post('/lists', Readable.from(streamBody()), { headers });

  assert.equal(response.json().code, 'UNAUTHENTICATED');
});

test('closes while the socket adapter is still connecting', async () => {
  const pool = createAdapterPool(config.DATABASE_URL);
  const connectionPromise = pool.connect();

  await pool.end();

  await assert.rejects((await connectionPromise).query('SELECT 1'), /was closed/);
});

test('answers incomplete headers with 408', async () => {
  assert.match(
    await sendRawRequest('GET /health HTTP/1.1\r\n'),
    /^HTTP\/1.1 408 .*"code":"REQUEST_TIMEOUT"/s,
  );
});

test('answers an incomplete body with 408', async () => {
  const headers = 'Host: localhost\r\nContent-Type: application/json\r\nContent-Length: 50';

  const response = await sendRawRequest(`POST /auth/codes HTTP/1.1\r\n${headers}\r\n\r\n{`);

  assert.match(response, /^HTTP\/1.1 408 /);
});

test('keeps the value of a PostgreSQL data exception out of the log', async () => {
  const error = await server.db
    .query('SELECT $1::uuid', ['anna@example.com'])
    .catch((cause) => cause);

  const { stack } = buildLoggerOptions(config).serializers.err(error);

  assert.equal(stack.split('\n')[0], 'error: [redacted]');
});

test('counts requests by route pattern in the metrics', async () => {
  await server.guest.get('/invites/K7M2PQ4X');

  const { body } = await metricsClient.get('/metrics');

  assert.match(
    body,
    /^http_request_duration_seconds_count{method="GET",route="\/invites\/:code",status_code="404"} 1$/m,
  );
});

test('reports the due jobs in the metrics', async () => {
  await enqueueJob(server.db, { name: 'purgeAttempts', runAt: server.clock.now() });

  assert.match((await metricsClient.get('/metrics')).body, /^bilberry_jobs{state="due"} 1$/m);
});

describe('a lost database', () => {
  for (const url of ['/health', '/stores?city=Rome', '/invites/K7M2PQ4X']) {
    test(`answers ${url} with 503 and Retry-After`, async () => {
      const response = await runDuringOutage(config.DATABASE_URL, () => server.guest.get(url));

      assert.equal(response.statusCode, 503);
      assert.equal(response.headers['retry-after'], '2');
    });
  }

  test('is used again when it returns', async () => {
    await runDuringOutage(config.DATABASE_URL, () => server.guest.get('/health'));

    assert.deepEqual((await waitUntilStatus('/health', 200)).json(), { status: 'ok' });
  });
});

describe('more waiting statements than DATABASE_QUEUE_LIMIT', () => {
  let shedResponse, healthResponse, queuedResponses;

  before(async () => {
    const { unlockTable } = await lockTable(config.DATABASE_URL, 'stores');
    const queuedRequests = Array.from({ length: 10 }, () => server.guest.get('/stores?city=Rome'));
    const queuedResponsesPromise = Promise.all(queuedRequests);
    shedResponse = await waitUntilStatus('/config', 503);
    [healthResponse] = await Promise.all([server.guest.get('/health'), unlockTable()]);
    queuedResponses = await queuedResponsesPromise;
  });
  after(() => waitUntilStatus('/config', 200));

  test('sheds a new request with Retry-After', () => {
    assert.equal(shedResponse.json().code, 'SERVER_OVERLOADED');
    assert.equal(shedResponse.headers['retry-after'], '5');
  });

  test('does not shed the health check', () => assert.equal(healthResponse.statusCode, 200));

  test('answers the requests that were waiting', () => {
    assert.deepEqual(
      queuedResponses.map(({ statusCode }) => statusCode),
      Array(10).fill(200),
    );
  });
});

test('describes the file body of an import in the OpenAPI document', async () => {
  const response = await server.guest.get('/docs/json');

  const { requestBody } = response.json().paths['/admin/products/import'].post;
  assert.deepEqual(Object.keys(requestBody.content), ['text/csv']);
});
