import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import Fastify from 'fastify';
import { FEATURES } from './features/index.js';
import { acceptJsonBody } from './http/jsonBody.js';
import { compileValidator } from './http/validation.js';
import { registerAuthentication } from './plugins/authentication.js';
import { buildConnectionOptions, registerConnectionDraining } from './plugins/connections.js';
import { registerDefaultHeaders } from './plugins/defaultHeaders.js';
import { registerErrorHandlers, sendError } from './plugins/errors.js';
import { registerLoadShedding } from './plugins/loadShedding.js';
import { buildLoggerOptions } from './plugins/logging.js';
import { registerMetrics } from './plugins/metrics.js';
import { registerOpenApi } from './plugins/openApi.js';
import { registerRateLimit } from './plugins/rateLimit.js';
import { registerSocket } from './plugins/socket.js';

// Above the limit of every schema, so that the error for a long path parameter names it.
const MAX_PARAMETER_LENGTH = 16_384;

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
    routerOptions: { maxParamLength: MAX_PARAMETER_LENGTH },
    ...buildConnectionOptions(config),
  });
  app.addHook('onClose', () => db.close());
  registerConnectionDraining(app);

  const events = registerSocket(app, { config, db, clock });
  const context = { config, db, mailer, paymentGateway, clock, events, log: app.log };
  app.decorate('context', context);

  app.setValidatorCompiler(compileValidator);
  acceptJsonBody(app);
  registerErrorHandlers(app, context);
  registerDefaultHeaders(app);
  if (config.CORS_ORIGINS.length > 0) {
    const methods = ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'];
    await app.register(cors, { origin: config.CORS_ORIGINS, methods, maxAge: 3600 });
  }
  await registerLoadShedding(app, context);
  await registerRateLimit(app, context);
  // The documentation is public, so it is registered before authentication applies to new routes.
  await registerOpenApi(app, context);
  registerAuthentication(app, context);
  registerMetrics(app, context);

  for (const registerRoutes of FEATURES.flatMap((feature) => feature.routes)) {
    app.register(async (scope) => registerRoutes(scope, context));
  }
  return app;
}
