import closeWithGrace from 'close-with-grace';
import { loadConfig } from './src/config.js';
import { startServer } from './src/server.js';

const SHUTDOWN_TIMEOUT_MS = 25_000;

try {
  const app = await startServer(loadConfig(process.env));
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.fatal({ err }, 'uncaught error');
    await app.close();
  });
} catch (error) {
  console.error(`The server failed to start: ${error.message || error.code}`);
  process.exit(1);
}
