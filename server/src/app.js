import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import Fastify from 'fastify';
import { FEATURES } from './features/index.js';
import { compileValidator } from './http/validation.js';
import { registerAuthentication } from './plugins/authentication.js';
import { registerErrorHandlers, sendError } from './plugins/errors.js';
import { buildLoggerOptions } from './plugins/logging.js';
import { registerOpenApi } from './plugins/openApi.js';
import { registerRateLimit } from './plugins/rateLimit.js';
import { registerSocket } from './plugins/socket.js';

/**
 * Builds the HTTP application without listening. Closing it closes `db`.
 * Routes, services and jobs receive `app.context`: the parameters, plus `events` and `log`.
 */
export async function buildApp({ config, db, mailer, paymentGateway, clock }) {
  const app = Fastify({
    logger: buildLoggerOptions(config),
    genReqId: () => randomUUID(),
    trustProxy: config.TRUST_PROXY.length > 0 && config.TRUST_PROXY,
    frameworkErrors: sendError,
  });
  app.addHook('onClose', () => db.close());

  const events = registerSocket(app, { config, db, clock });
  const context = { config, db, mailer, paymentGateway, clock, events, log: app.log };
  app.decorate('context', context);

  app.setValidatorCompiler(compileValidator);
  registerErrorHandlers(app);
  if (config.CORS_ORIGINS.length > 0) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await app.register(cors, { origin: config.CORS_ORIGINS, methods, maxAge: 3600 });
  }
  await registerRateLimit(app, context);
  // The documentation is public, so it is registered before authentication applies to new routes.
  await registerOpenApi(app, context);
  registerAuthentication(app, context);

  for (const registerRoutes of FEATURES.flatMap((feature) => feature.routes)) {
    app.register(async (scope) => registerRoutes(scope, context));
  }
  return app;
}
