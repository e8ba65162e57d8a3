import { EventEmitter, once } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { noop } from 'es-toolkit/function';
import { Logger, run } from 'graphile-worker';
import { createPool } from '../clients/database.js';
import { FEATURES } from '../features/index.js';
import { acquireWorkerLock } from './queries.js';

const CONCURRENCY = 3;
const RESTART_DELAY_MS = 1000;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };

function logWorkerMessage(log, level, message, { failure, job, error } = {}) {
  // The message of a failure quotes the error, which only the log's serializer may do.
  if (failure) {
    const { id: jobId, task_identifier: jobName, attempts } = job;
    log.error({ err: error, jobId, jobName, attempts }, 'job failed');
  } else {
    log[PINO_LEVELS[level]](message);
  }
}

/** Returns the graphile-worker options that run every feature's `jobs` with `context`. */
export function buildWorkerOptions(context) {
  const tasks = FEATURES.flatMap((feature) => Object.entries(feature.jobs ?? {})).map(
    ([name, runJob]) => [name, (payload) => runJob(context, payload)],
  );
  return {
    taskList: Object.fromEntries(tasks),
    logger: new Logger(
      () =>
        (...entry) =>
          logWorkerMessage(context.log, ...entry),
    ),
    noHandleSignals: true,
    useNodeTime: true,
    // Only batched job outcomes are awaited. Otherwise a lost connection is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}

/** Returns every feature's `schedules`, which are cron expressions in UTC, as a crontab. */
function buildCrontab() {
  return FEATURES.flatMap((feature) => Object.entries(feature.schedules ?? {}))
    .map(([name, cronExpression]) => `${cronExpression} ${name} ?max=3`)
    .join('\n');
}

/** Makes the worker's LISTEN connection, which is open for as long as it runs, hold its lock. */
function createWorkerEvents({ log }) {
  return new EventEmitter().on('pool:listen:success', ({ client, workerPool }) => {
    // The connection is free once the worker's own LISTEN statement has finished.
    once(client, 'drain')
      .then(() => acquireWorkerLock(client, workerPool.id))
      .catch((error) => log.warn({ err: error }, 'worker lock query failed'));
  });
}

/** Runs jobs until `signal` aborts and the running ones have finished, or until the worker fails. */
async function runWorker(context, signal) {
  const pgPool = createPool(context.config.DATABASE_URL, CONCURRENCY);
  const events = createWorkerEvents(context);
  try {
    const runner = await run({
      ...buildWorkerOptions(context),
      concurrency: CONCURRENCY,
      crontab: buildCrontab(),
      events,
      pgPool,
    });
    // stop() rejects only if the runner is already stopping.
    const stopRunner = () => runner.stop().catch(noop);
    if (signal.aborted) stopRunner();
    signal.onabort = stopRunner;
    // In graphile-worker 0.17, runner.promise never settles if several outcomes cannot be stored.
    await Promise.race([runner.promise, once(events, 'pool:fatalError')]);
    stopRunner();
  } finally {
    await pgPool.end();
  }
}

/** A worker stops when it cannot store a job's outcome, so it is restarted until `signal` aborts. */
async function superviseWorker(context, signal) {
  while (!signal.aborted) {
    await runWorker(context, signal).catch((error) =>
      context.log.error({ err: error }, 'worker failed'),
    );
    if (!signal.aborted) await delay(RESTART_DELAY_MS);
  }
}

/** Runs jobs while `app` listens. Closing it starts no further job and waits for the running ones. */
export function registerWorker(app) {
  const controller = new AbortController();
  let workerPromise;
  app.server.once('listening', () => {
    workerPromise = superviseWorker(app.context, controller.signal);
  });
  app.addHook('preClose', async () => controller.abort());
  app.addHook('onClose', async () => workerPromise);
}
