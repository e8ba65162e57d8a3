import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createFixtureLoader, loadAllFixtures } from '../../testing/openApi/fixtures.js';
import { startWalletTestServer } from '../../testing/wallet.js';
import { FEATURES } from '../features/index.js';
import { countJobsByState, enqueueJob } from './queries.js';

const server = await startWalletTestServer({ ORDERING_URL: 'https://shop.bilberry.example' });

const expiringTables = await server.db.query(
  `SELECT table_name::text FROM information_schema.columns
   WHERE table_schema = 'public' AND column_name IN ('expires_at', 'valid_to', 'start')`,
);

async function countRows(tableName) {
  // An expired redemption stays in the shopper's history, as failed.
  const condition = tableName === 'redemptions' ? "status = 'pending'" : 'true';
  const { count } = await server.db.queryRow(
    `SELECT count(*) FROM ${tableName} WHERE ${condition}`,
  );
  return count;
}

async function listTablesWithRows() {
  const tableNames = expiringTables.map(({ tableName }) => tableName);
  const rowCounts = await Promise.all(tableNames.map(countRows));
  return expiringTables.filter((table, index) => rowCounts[index] > 0);
}

test('the scheduled jobs empty every table that has an expiry column', async () => {
  await loadAllFixtures(createFixtureLoader(server));
  await server.guest.post('/auth/codes', { email: 'anna@example.com' });
  assert.deepEqual(await listTablesWithRows(), expiringTables);
  server.clock.advanceTime({ years: 1 });

  for (const name of FEATURES.flatMap((feature) => Object.keys(feature.schedules ?? {}))) {
    await server.runJob(name);
  }

  assert.deepEqual(await listTablesWithRows(), []);
});

test('purgeFailedJobs deletes a job 30 days after its last attempt', async () => {
  await enqueueJob(server.db, {
    name: 'purgeAttempts',
    jobKey: 'failed',
    runAt: server.clock.now(),
  });
  await server.db.query(
    "SELECT graphile_worker.permanently_fail_jobs(array_agg(id)) FROM graphile_worker.jobs WHERE key = 'failed'",
  );
  const failedCounts = [];

  for (const days of [29, 2]) {
    server.clock.advanceTime({ days });
    await server.runJob('purgeFailedJobs');
    failedCounts.push((await countJobsByState(server.db, server.clock.now())).failed);
  }

  assert.deepEqual(failedCounts, [1, 0]);
});
