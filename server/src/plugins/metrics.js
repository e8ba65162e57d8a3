import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import { countJobsByState } from '../jobs/queries.js';
import { NO_LOAD_SHEDDING } from './loadShedding.js';

/** Registers a gauge whose values, by the label `state`, come from `readCounts` at each scrape. */
function registerStateGauge(registry, { name, help, readCounts }) {
  return new Gauge({
    name,
    help,
    labelNames: ['state'],
    registers: [registry],
    async collect() {
      for (const [state, count] of Object.entries(await readCounts())) this.set({ state }, count);
    },
  });
}

function registerGauges(registry, { db, clock, events }) {
  registerStateGauge(registry, {
    name: 'bilberry_database_connections',
    help: "The connections of this process's pool, and the statements waiting for one",
    readCounts() {
      const { totalCount, idleCount, waitingCount } = db.getPoolStatistics();
      return { active: totalCount - idleCount, idle: idleCount, waiting: waitingCount };
    },
  });
  registerStateGauge(registry, {
    name: 'bilberry_jobs',
    help: 'The jobs in the queue that all processes share',
    readCounts: () => countJobsByState(db, clock.now()),
  });
  registerStateGauge(registry, {
    name: 'bilberry_sockets',
    help: 'The authenticated sockets of this process',
    readCounts: () => ({ connected: events.countSockets() }),
  });
}

/** Measures every request and serves the Prometheus metrics of this process at /metrics. */
export function registerMetrics(app, context) {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  registerGauges(registry, context);

  const requestDuration = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'The time from the headers of a request to the end of its response',
    labelNames: ['method', 'route', 'status_code'],
    registers: [registry],
  });
  app.addHook('onResponse', (request, reply, done) => {
    // The route's pattern, unlike the URL, has a bounded number of values and no personal data.
    const route = request.routeOptions.url ?? 'unmatched';
    const labels = { method: request.method, route, status_code: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  app.get('/metrics', {
    config: { access: 'metrics', ...NO_LOAD_SHEDDING },
    schema: { summary: 'Read the metrics of this process in the Prometheus text format' },
    handler: async (request, reply) =>
      reply.type(registry.contentType).send(await registry.metrics()),
  });
}
