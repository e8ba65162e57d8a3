import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { startTestServer } from '../../testing/testServer.js';
import { enqueueJob } from './queries.js';

const server = await startTestServer();
const JOB = { name: 'purgeAttempts', runAt: '2027-01-11T11:00:00Z' };

beforeEach(() =>
  server.db.query('SELECT graphile_worker.complete_jobs(array_agg(id)) FROM graphile_worker.jobs'),
);

async function countJobs() {
  const { count } = await server.db.queryRow('SELECT count(*) FROM graphile_worker.jobs');
  return count;
}

test('keeps a job until runAt', async () => {
  await enqueueJob(server.db, JOB);

  await server.runDueJobs();

  assert.equal(await countJobs(), 1);
});

test('completes a job at runAt', async () => {
  await enqueueJob(server.db, JOB);
  server.clock.setTime(JOB.runAt);

  await server.runDueJobs();

  assert.equal(await countJobs(), 0);
});

test('discards a job whose transaction rolls back', async () => {
  const result = server.db.runTransaction(async (transaction) => {
    await enqueueJob(transaction, JOB);
    throw new Error('rollback');
  });

  await assert.rejects(result, /rollback/);
  assert.equal(await countJobs(), 0);
});
