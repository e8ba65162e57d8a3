// Runs the real server in a child process of the app's sync tests, since Jest cannot load it.
import { randomUUID } from 'node:crypto';
import { buildApp } from '../src/app.js';
import { createDatabase } from '../src/clients/database.js';
import { loadConfig } from '../src/config.js';
import { createSession } from '../src/features/auth/sessionService.js';
import { purgeListData } from '../src/features/lists/jobs.js';
import { createTestClock } from './clock.js';
import { createTemporaryDatabase } from './databases.js';

const database = await createTemporaryDatabase();
const config = loadConfig({
  DATABASE_URL: database.url,
  SMTP_URL: 'smtp://mail.bilberry.example',
  MAIL_FROM: 'hello@bilberry.example',
  PUBLIC_URL: 'https://api.bilberry.example',
  SECRET_KEY: randomUUID(),
  LOG_LEVEL: 'error',
  RATE_LIMIT_PER_MINUTE: 1_000_000,
});
const clock = createTestClock();
const db = createDatabase(database.url);
const app = await buildApp({ config, db, clock });

const COMMANDS = {
  createSession: (email = `${randomUUID()}@example.com`) => createSession(app.context, email),

  async sendRequest({ method, url, headers, data: payload }) {
    const response = await app.inject({ method, url, headers, payload });
    return { status: response.statusCode, data: response.body ? response.json() : null };
  },

  purgeListData: () => purgeListData(app.context),

  /** Has the effect of restoring a backup that was made before the list had items. */
  async restoreEmptyList(listId) {
    await db.query('DELETE FROM list_items WHERE list_id = $1', [listId]);
    await db.query('UPDATE lists SET version = 1 WHERE id = $1', [listId]);
  },
};

process.on('message', async ({ name, argument, timeMs }) => {
  clock.setTime(timeMs);
  process.send({ result: await COMMANDS[name](argument) });
});
process.on('disconnect', async () => {
  await app.close();
  await database.drop();
});
process.send({});
