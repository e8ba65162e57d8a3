import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { createTemporaryDatabase, getDatabaseUrl } from '../testing/databases.js';
import { createDatabase } from './clients/database.js';
import { loadConfig } from './config.js';

const SERVER_SCRIPT = fileURLToPath(new URL('../index.js', import.meta.url));

const SETTINGS = {
  DATABASE_URL: getDatabaseUrl('bilberry_missing'),
  SMTP_URL: 'smtp://127.0.0.1',
  MAIL_FROM: 'hello@bilberry.example',
  PUBLIC_URL: 'https://api.bilberry.example',
  SECRET_KEY: 'test-secret-key-of-32-characters!',
};

const INVALID_SETTINGS = [
  [{ SMTP_URL: undefined }, "env must have required property 'SMTP_URL'"],
  [{ SECRET_KEY: 'short' }, 'env/SECRET_KEY must NOT have fewer than 32 characters'],
  [{ PORT: 'http' }, 'env/PORT must be integer'],
  [{ SMTP_URL: 'smtp://user:secret@host:port' }, 'SMTP_URL must be a valid URL'],
  [{ TRUST_PROXY: '1' }, 'TRUST_PROXY must be true, false or IP addresses and ranges, received 1'],
  [{ CORS_ORIGINS: '*' }, 'CORS_ORIGINS must be origins such as https://example.com, received *'],
];

function runServer(settings) {
  const env = { ...process.env, ...SETTINGS, PORT: 0, ...settings };
  const options = { env, encoding: 'utf8', timeout: 90_000 };
  const { status, stderr } = spawnSync(process.execPath, [SERVER_SCRIPT], options);
  return { status, lastLine: stderr.trim().split('\n').at(-1) };
}

for (const [settings, message] of INVALID_SETTINGS) {
  test(`rejects a setting with "${message}"`, () => {
    assert.throws(() => loadConfig({ ...SETTINGS, ...settings }), { message });
  });
}

test('treats an empty variable as unset', () => {
  assert.equal(loadConfig({ ...SETTINGS, PORT: '' }).PORT, 3000);
});

test('reads a list with spaces after its commas', () => {
  const config = loadConfig({ ...SETTINGS, TRUST_PROXY: '10.0.0.0/8, ::1' });

  assert.deepEqual(config.TRUST_PROXY, ['10.0.0.0/8', '::1']);
});

test('the server exits and names DATABASE_URL if it cannot connect', () => {
  const { status, lastLine } = runServer();

  assert.equal(status, 1);
  assert.match(lastLine, /^The server failed to start: cannot use PostgreSQL at DATABASE_URL: /);
});

test('the server exits and names a pending migration', async (t) => {
  const database = await createTemporaryDatabase();
  t.after(database.drop);
  const db = createDatabase(database.url);
  await db.query("DELETE FROM migrations WHERE name = '0013_queue'");
  await db.close();

  assert.deepEqual(runServer({ DATABASE_URL: database.url }), {
    status: 1,
    lastLine:
      'The server failed to start: run "npm run db:migrate" to apply the pending migrations 0013_queue',
  });
});
