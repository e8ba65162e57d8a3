import { after, beforeEach, mock } from 'node:test';
import { runOnce } from 'graphile-worker';
import { io } from 'socket.io-client';
import { buildApp } from '../src/app.js';
import { createDatabase, createPool } from '../src/clients/database.js';
import { createMailer } from '../src/clients/mailer.js';
import { createPaymentGateway } from '../src/clients/paymentGateway.js';
import { loadConfig } from '../src/config.js';
import { createApiKey } from '../src/features/apiKeys/service.js';
import { buildWorkerOptions } from '../src/jobs/worker.js';
import { createTestClock, TEST_START_TIME } from './clock.js';
import { createTemporaryDatabase } from './databases.js';
import { startTestMailbox } from './mailbox.js';

/** Returns `{ get, post, put, patch, delete }`, each `(url, body?, injectOptions?) => response`. */
function createInjectClient(app, token) {
  const authorization = token ? { authorization: `Bearer ${token}` } : {};
  const createSender = (method) => (url, payload, options) =>
    app.inject({
      method,
      url,
      payload,
      ...options,
      headers: { ...authorization, ...options?.headers },
    });
  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return Object.fromEntries(methods.map((method) => [method, createSender(method)]));
}

/**
 * Starts the app for one test file, on its own database and SMTP server. Call it at the top level.
 * The clock returns to TEST_START_TIME before each test. `settings` override the configuration.
 */
export async function startTestServer(settings) {
  const database = await createTemporaryDatabase();
  const mailbox = await startTestMailbox();
  const config = loadConfig({
    DATABASE_URL: database.url,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Bilberry <hello@bilberry.example>',
    PUBLIC_URL: 'https://api.bilberry.example',
    SECRET_KEY: 'test-secret-key-of-32-characters!',
    LOG_LEVEL: 'error',
    ...settings,
  });
  const clock = createTestClock();
  const db = createDatabase(database.url, { poolSize: config.DATABASE_POOL_SIZE });
  const paymentGateway = createPaymentGateway(config);
  const app = await buildApp({ config, db, mailer: createMailer(config), paymentGateway, clock });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const workerOptions = { ...buildWorkerOptions(app.context), pgPool: createPool(database.url, 2) };

  beforeEach(() => clock.setTime(TEST_START_TIME));
  after(async () => {
    await Promise.all([app.close(), mailbox.close(), workerOptions.pgPool.end()]);
    await database.drop();
  });

  async function createKeyClient(role, storeCode) {
    const { key } = await createApiKey(db, { role, name: 'test', storeCode });
    return createInjectClient(app, key);
  }

  /** Runs the enqueued jobs that are due by the test clock. */
  async function runDueJobs() {
    mock.timers.enable({ apis: ['Date'], now: clock.now() });
    await runOnce(workerOptions).finally(() => mock.timers.reset());
  }

  /** Returns a connected socket.io client, or rejects with the server's reason. */
  function connectSocket(token) {
    const socket = io(url, { auth: { token }, transports: ['websocket'], reconnection: false });
    return new Promise((resolve, reject) => {
      socket.once('connect', () => resolve(socket)).once('connect_error', reject);
    });
  }

  return {
    app,
    url,
    context: app.context,
    db,
    clock,
    mailbox,
    guest: createInjectClient(app),
    admin: await createKeyClient('admin'),
    pos: await createKeyClient('pos'),
    createClient: (token) => createInjectClient(app, token),
    createKeyClient,
    connectSocket,
    runDueJobs,
    runJob: (name, payload = {}) => workerOptions.taskList[name](payload),
  };
}
