import { buildApp } from './app.js';
import { createDatabase } from './clients/database.js';
import { createMailer } from './clients/mailer.js';
import { assertMigrationsApplied } from './clients/migrations.js';
import { createPaymentGateway } from './clients/paymentGateway.js';
import { registerWorker } from './jobs/worker.js';

const SYSTEM_CLOCK = { now: () => new Date() };

/** Creates the clients, starts the job worker and listens. `app.close()` stops all of them. */
export async function startServer(config) {
  const db = createDatabase(config.DATABASE_URL, { poolSize: config.DATABASE_POOL_SIZE });
  const mailer = createMailer(config);
  const paymentGateway = createPaymentGateway(config);
  await assertMigrationsApplied(db);

  const app = await buildApp({ config, db, mailer, paymentGateway, clock: SYSTEM_CLOCK });
  registerWorker(app);
  await app.listen({ host: config.HOST, port: config.PORT });
  return app;
}
