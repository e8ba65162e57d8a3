import { networkInterfaces } from 'node:os';
import { getDevDatabaseUrl, prepareDatabase } from '@bilberry/server/testing/databases.js';
import closeWithGrace from 'close-with-grace';
import { startPhoneBundler, startPreviewBundler } from './bundlers.js';
import { extractVerificationCode } from './mailbox.js';
import { findFreePorts } from './ports.js';
import { startPosSimulator } from './posSimulator/server.js';
import { seedDevDatabase } from './seed/index.js';
import { startStack } from './stack.js';
import { printSummary } from './summary.js';

/** Returns the address at which a phone on the same network reaches this computer. */
function getPublicHost() {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(({ family, internal }) => family === 'IPv4' && !internal);
  return process.env.DEV_HOST ?? lanInterface?.address ?? '127.0.0.1';
}

async function startDevelopment() {
  const databaseName = decodeURIComponent(new URL(getDevDatabaseUrl()).pathname.slice(1));
  const databaseUrl = await prepareDatabase(databaseName || 'bilberry_dev');
  const publicHost = getPublicHost();
  const ports = await findFreePorts();

  let isSeeded = false;
  function printVerificationCode(message) {
    if (!isSeeded) return;
    console.log(`Sign-in code for ${message.to[0].address}: ${extractVerificationCode(message)}`);
  }
  const stack = await startStack({
    databaseUrl,
    ports,
    listenHost: '0.0.0.0',
    publicHost,
    persistsGatewayState: true,
    onEmail: printVerificationCode,
  });

  const phoneApiUrl = `http://${publicHost}:${ports.api}`;
  const bundlers = [
    await startPhoneBundler({ port: ports.metro, publicHost, apiUrl: phoneApiUrl }),
    startPreviewBundler({ port: ports.preview, apiUrl: stack.urls.api }),
  ];
  closeWithGrace({ delay: 5000 }, async ({ err }) => {
    if (err) console.error(err);
    await Promise.all([stack.close(), ...bundlers.map((bundler) => bundler.stop())]);
  });

  console.log('Publishing the demo chain…');
  const catalogue = await seedDevDatabase(stack, databaseUrl);
  isSeeded = true;
  const posSimulator = await startPosSimulator({ ...stack, port: ports.posSimulator, catalogue });
  await printSummary({
    urls: { ...stack.urls, posSimulator: posSimulator.url },
    apiKeys: stack.apiKeys,
    phoneApiUrl,
    expoUrl: `exp://${publicHost}:${ports.metro}`,
  });
}

try {
  await startDevelopment();
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
