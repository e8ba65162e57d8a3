import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, describe, test } from 'node:test';
import { io } from 'socket.io-client';
import { startServerProcess } from '../../bench/support/serverProcess.js';
import { createApiClient } from '../../dev/apiClient.js';
import { lockTable, runDuringOutage } from '../testing/databaseFaults.js';
import { createTemporaryDatabase } from '../testing/databases.js';
import { startTestMailbox } from '../testing/mailbox.js';
import { waitUntil } from '../testing/waitUntil.js';
import { createDatabase } from './clients/database.js';
import { enqueueJob, unlockOrphanedJobs } from './jobs/queries.js';

const database = await createTemporaryDatabase();
const mailbox = await startTestMailbox();
const db = createDatabase(database.url);
const serverProcesses = [];

after(async () => {
  await Promise.all(serverProcesses.map((serverProcess) => serverProcess.stop('SIGKILL')));
  await Promise.all([db.close(), mailbox.close()]);
  await database.drop();
});

async function startProcess(settings) {
  const serverProcess = await startServerProcess(
    { DATABASE_URL: database.url, SMTP_URL: mailbox.url, ...settings },
    { stdout: 'pipe' },
  );
  serverProcesses.push(serverProcess);
  return serverProcess;
}

async function signIn(url, email) {
  const guest = createApiClient(url);
  const { challengeId } = await guest.post('/auth/codes', { email });
  const [verificationCode] = mailbox.messages.at(-1).text.match(/\d{8}/);
  const session = await guest.post('/auth/sessions', { challengeId, verificationCode });
  return { ...session, verificationCode };
}

/** Enqueues a job with `jobKey` and returns `unlockTable` once that job waits for a table lock. */
async function startBlockedJob(jobKey) {
  const { waitUntilBlocking, unlockTable } = await lockTable(database.url, 'ordering_tokens');
  await enqueueJob(db, { name: 'purgeOrderingTokens', jobKey });
  await waitUntil(async () => (await findJob(jobKey)).lockedAt);
  await waitUntilBlocking();
  return unlockTable;
}

function findJob(jobKey) {
  return db.queryRow('SELECT locked_at FROM graphile_worker.jobs WHERE key = $1', [jobKey]);
}

describe('SIGTERM during a request, a job and a socket connection', () => {
  let port, socket, response, exitCode;

  before(async () => {
    const serverProcess = await startProcess();
    const { url } = serverProcess;
    const { token } = await signIn(url, 'marco@example.com');
    socket = io(url, { auth: { token }, transports: ['websocket'], reconnectionDelayMax: 100 });
    await once(socket, 'connect');
    const finishJob = await startBlockedJob('drained');
    const storesLock = await lockTable(database.url, 'stores');
    const responsePromise = fetch(`${url}/stores?city=Rome`);
    await storesLock.waitUntilBlocking();

    const exitPromise = serverProcess.stop('SIGTERM');
    await once(socket, 'disconnect');
    await storesLock.unlockTable();
    response = await responsePromise;
    await finishJob();
    exitCode = (await exitPromise).exitCode;
    port = serverProcess.port;
  });
  after(() => socket.close());

  test('answers the request', () => assert.equal(response.status, 200));

  test('completes the job', async () => assert.equal(await findJob('drained'), undefined));

  test('exits with code 0', () => assert.equal(exitCode, 0));

  test('makes the socket connect to the next process at that address', async () => {
    const nextProcess = await startProcess({ PORT: port });

    assert.equal(await waitUntil(() => socket.connected), true);
    await nextProcess.stop();
  });
});

describe('unlockOrphanedJobs', () => {
  let lockedAtWhileRunning, finishJob;

  before(async () => {
    const serverProcess = await startProcess();
    finishJob = await startBlockedJob('orphaned');
    await unlockOrphanedJobs(db);
    lockedAtWhileRunning = (await findJob('orphaned')).lockedAt;
    await serverProcess.stop('SIGKILL');
  });
  after(() => finishJob());

  test('leaves the job of a running process locked', () =>
    assert.notEqual(lockedAtWhileRunning, null));

  test('unlocks the job of a killed process', async () => {
    const isUnlocked = await waitUntil(async () => {
      await unlockOrphanedJobs(db);
      return (await findJob('orphaned')).lockedAt === null;
    });

    assert.equal(isUnlocked, true);
  });
});

describe('a process whose database was lost during a job', () => {
  let serverProcess;

  before(async () => {
    serverProcess = await startProcess();
    await startBlockedJob('interrupted');
    await runDuringOutage(database.url, () => fetch(`${serverProcess.url}/health`));
  });

  test('runs jobs again', async () => {
    await enqueueJob(db, { name: 'purgeAttempts', jobKey: 'afterOutage' });

    assert.equal(await waitUntil(async () => !(await findJob('afterOutage'))), true);
  });

  test('exits with code 0 on SIGTERM', async () => {
    assert.equal((await serverProcess.stop()).exitCode, 0);
  });
});

describe('the log', () => {
  let log, secrets, requestId;

  before(async () => {
    const { url, stop } = await startProcess({ LOG_LEVEL: 'trace' });
    const { token, user, verificationCode } = await signIn(url, 'anna@example.com');
    const shopper = createApiClient(url, token);
    await shopper.patch('/me', { displayName: 'Annabella' });
    await shopper.get('/products?q=nicotine');
    const { cardNumber } = await shopper.get('/loyalty/card');
    await fetch(`${url}/unknown/${token}`);
    requestId = (await fetch(`${url}/invites/K7M2PQ4X`)).headers.get('x-request-id');

    log = (await stop()).stdout;
    secrets = [
      token,
      verificationCode,
      user.id,
      user.email,
      cardNumber,
      'Annabella',
      'nicotine',
      'K7M2PQ4X',
    ];
  });

  test('has JSON entries with the X-Request-Id of a response', () => {
    const entries = log.split('\n').map((line) => JSON.parse(line));

    assert.deepEqual(
      entries.filter(({ reqId }) => reqId === requestId).map(({ req, res }) => req ?? res),
      [{ method: 'GET', route: '/invites/:code' }, { statusCode: 404 }],
    );
  });

  test('has no secret and no personal data', () => {
    assert.deepEqual(
      secrets.filter((secret) => log.includes(secret)),
      [],
    );
  });
});
