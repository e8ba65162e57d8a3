import closeWithGrace from 'close-with-grace';
import { describeFatalError } from './src/clients/databaseErrors.js';
import { loadConfig } from './src/config.js';
import { startServer } from './src/server.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

try {
  const app = await startServer(loadConfig(process.env));
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err, signal }) => {
    if (err) app.log.fatal({ err }, 'uncaught error');
    app.log.info({ signal }, 'shutdown started');
    await app.close();
  });
} catch (error) {
  console.error(`The server failed to start: ${describeFatalError(error)}`);
  process.exit(1);
}
