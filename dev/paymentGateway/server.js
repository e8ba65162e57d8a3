import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';
import { registerApiRoutes } from './apiRoutes.js';
import { createLedger } from './ledger.js';
import { registerPageRoutes } from './pageRoutes.js';

/**
 * Returns `setFault(fault)`, which applies to every request until it is called without a value:
 * - 'unavailable' answers 503 and records nothing;
 * - 'dropRequest' records nothing and never answers;
 * - 'dropResponse' handles the request and then closes the connection without an answer.
 */
function registerFaults(app) {
  let currentFault;
  app.addHook('onRequest', (request, reply, done) => {
    if (currentFault === 'unavailable') reply.code(503).send();
    else if (currentFault !== 'dropRequest') done();
  });
  app.addHook('onSend', async (request) => {
    if (currentFault === 'dropResponse') request.socket.destroy();
  });
  return function setFault(fault) {
    currentFault = fault;
  };
}

/**
 * Starts the fake payment gateway, by default on a free loopback port. Returns its `ledger`,
 * `setFault`, `close`, and the `settings` that point the server at it.
 */
export async function startPaymentGateway({
  port = 0,
  listenHost = '127.0.0.1',
  publicHost = '127.0.0.1',
  stateFile,
} = {}) {
  const app = Fastify({ forceCloseConnections: true });
  const apiKey = randomUUID();
  const ledger = createLedger(stateFile);
  const setupSessions = new Map();
  const getUrl = (host) => `http://${host}:${app.server.address().port}`;

  function createSetupSession({ customerReference, returnUrl }) {
    const sessionId = randomUUID();
    setupSessions.set(sessionId, { customerReference, returnUrl });
    return `${getUrl(publicHost)}/setup/${sessionId}`;
  }

  if (stateFile) app.addHook('onSend', async () => ledger.saveState());
  const setFault = registerFaults(app);
  app.register(registerApiRoutes, { apiKey, ledger, createSetupSession });
  app.register(registerPageRoutes, { ledger, setupSessions });
  await app.listen({ host: listenHost, port });

  return {
    settings: { PAYMENT_GATEWAY_URL: getUrl('127.0.0.1'), PAYMENT_GATEWAY_KEY: apiKey },
    ledger,
    setFault,
    close: () => app.close(),
  };
}
