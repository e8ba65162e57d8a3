import { Logger, run } from 'graphile-worker';
import { createPool } from '../clients/database.js';
import { FEATURES } from '../features/index.js';

const CONCURRENCY = 3;
const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'trace' };

/** Returns the graphile-worker options that run every feature's `jobs` with `context`. */
export function buildWorkerOptions(context) {
  const tasks = FEATURES.flatMap((feature) => Object.entries(feature.jobs ?? {})).map(
    ([name, runJob]) => [name, (payload) => runJob(context, payload)],
  );
  return {
    taskList: Object.fromEntries(tasks),
    logger: new Logger(() => (level, message) => context.log[PINO_LEVELS[level]](message)),
    noHandleSignals: true,
    useNodeTime: true,
  };
}

/** Runs enqueued jobs and every feature's `schedules`, which are cron expressions in UTC. */
export async function startWorker(context) {
  const crontab = FEATURES.flatMap((feature) => Object.entries(feature.schedules ?? {}))
    .map(([name, cronExpression]) => `${cronExpression} ${name} ?max=3`)
    .join('\n');
  const pgPool = createPool(context.config.DATABASE_URL, CONCURRENCY);
  const options = { ...buildWorkerOptions(context), concurrency: CONCURRENCY, crontab, pgPool };
  const runner = await run(options);
  return {
    async stop() {
      await runner.stop();
      await pgPool.end();
    },
  };
}
