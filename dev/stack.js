import { fileURLToPath } from 'node:url';
import { createDatabase } from '@bilberry/server/src/clients/database.js';
import { loadConfig } from '@bilberry/server/src/config.js';
import { createApiKey } from '@bilberry/server/src/features/apiKeys/service.js';
import { startServer } from '@bilberry/server/src/server.js';
import { startMailbox } from './mailbox.js';
import { startOrderingService } from './orderingService/server.js';
import { startPaymentGateway } from './paymentGateway/server.js';

const API_KEY_NAME = 'development stack';
const GATEWAY_STATE_FILE = fileURLToPath(new URL('paymentGateway/state.json', import.meta.url));

export const DEFAULT_PORTS = {
  api: 3000,
  posSimulator: 3001,
  paymentGateway: 3002,
  ordering: 3003,
  smtp: 1025,
  mailbox: 1080,
  metro: 8081,
  preview: 8082,
};

/** Returns a new API key per role and revokes those of the previous run. */
async function rotateApiKeys(databaseUrl) {
  const db = createDatabase(databaseUrl);
  await db.query('UPDATE api_keys SET revoked_at = now() WHERE name = $1 AND revoked_at IS NULL', [
    API_KEY_NAME,
  ]);
  const apiKeys = {};
  for (const role of ['admin', 'pos', 'ordering']) {
    apiKeys[role] = (await createApiKey(db, { role, name: API_KEY_NAME })).key;
  }
  await db.close();
  return apiKeys;
}

/**
 * Starts the production server on a migrated database, with a local server for each outside
 * system. What a phone needs listens on `listenHost` and is advertised at `publicHost`.
 * With `persistsGatewayState`, saved cards and charges survive a restart.
 * Returns `{ urls, apiKeys, close }`, where `urls` are on loopback.
 */
export async function startStack({
  databaseUrl,
  ports,
  listenHost = '127.0.0.1',
  publicHost = '127.0.0.1',
  persistsGatewayState = false,
  onEmail,
}) {
  const apiKeys = await rotateApiKeys(databaseUrl);
  const mailbox = await startMailbox({ smtpPort: ports.smtp, webPort: ports.mailbox, onEmail });
  const urls = {
    api: `http://127.0.0.1:${ports.api}`,
    mailbox: mailbox.url,
    preview: `http://localhost:${ports.preview}`,
  };
  const paymentGateway = await startPaymentGateway({
    port: ports.paymentGateway,
    listenHost,
    publicHost,
    stateFile: persistsGatewayState ? GATEWAY_STATE_FILE : undefined,
  });
  const orderingService = await startOrderingService({
    port: ports.ordering,
    listenHost,
    apiUrl: urls.api,
    apiKey: apiKeys.ordering,
  });

  const app = await startServer(
    loadConfig({
      DATABASE_URL: databaseUrl,
      SMTP_URL: mailbox.smtpUrl,
      MAIL_FROM: 'Bilberry <hello@bilberry.example>',
      PUBLIC_URL: `http://${publicHost}:${ports.api}`,
      SECRET_KEY: 'development-only-secret-key-0123456789',
      HOST: listenHost,
      PORT: ports.api,
      LOG_LEVEL: 'warn',
      CORS_ORIGINS: `${urls.preview},http://127.0.0.1:${ports.preview}`,
      ORDERING_URL: `http://${publicHost}:${ports.ordering}`,
      ...paymentGateway.settings,
    }),
  );

  async function closeStack() {
    await app.close();
    await Promise.all([mailbox.close(), paymentGateway.close(), orderingService.close()]);
  }
  return { urls, apiKeys, close: closeStack };
}
