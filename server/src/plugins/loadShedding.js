import underPressure from '@fastify/under-pressure';
import { ApiError } from '../errors/ApiError.js';

// The delay is a mean over the interval, so one long pause, as in an import, does not exceed it.
const MAX_EVENT_LOOP_DELAY_MS = 500;
const SAMPLE_INTERVAL_SECONDS = 5;
const QUEUE_CHECK_INTERVAL_MS = 250;

/** The route `config` entry that exempts a route from load shedding. */
export const NO_LOAD_SHEDDING = { pressureHandler: () => undefined };

/** Answers 503 while the event loop or the queue for a database connection is overloaded. */
export async function registerLoadShedding(app, { config, db }) {
  // Compiling the schemas blocks the event loop, which the next two samples can include.
  let isStarting = true;
  app.addHook('onReady', async () => {
    setTimeout(() => (isStarting = false), 2 * SAMPLE_INTERVAL_SECONDS * 1000).unref();
  });

  await app.register(underPressure, {
    maxEventLoopDelay: MAX_EVENT_LOOP_DELAY_MS,
    sampleInterval: SAMPLE_INTERVAL_SECONDS * 1000,
    healthCheck: () => db.getPoolStatistics().waitingCount < config.DATABASE_QUEUE_LIMIT,
    healthCheckInterval: QUEUE_CHECK_INTERVAL_MS,
    async pressureHandler(request, reply, pressureType) {
      if (isStarting && pressureType === underPressure.TYPE_EVENT_LOOP_DELAY) return;
      throw new ApiError('SERVER_OVERLOADED', { retryAfterSeconds: SAMPLE_INTERVAL_SECONDS });
    },
  });
}
