import { fileURLToPath } from 'node:url';
import { seedActivity, seedCatalogue } from '@bilberry/dev/seed/index.js';
import { signInShopper, TEST_LOGINS } from '@bilberry/dev/shoppers.js';
import { DEFAULT_PORTS, startStack } from '@bilberry/dev/stack.js';
import { createTemporaryDatabase } from '@bilberry/server/testing/databases.js';
import fastifyStatic from '@fastify/static';
import Fastify from 'fastify';
import getPort from 'get-port';

const PREVIEW_DIRECTORY = fileURLToPath(new URL('../../dev/preview/dist', import.meta.url));

async function servePreview(port) {
  const app = Fastify();
  await app.register(fastifyStatic, { root: PREVIEW_DIRECTORY });
  app.setNotFoundHandler((request, reply) => reply.sendFile('index.html'));
  await app.listen({ host: 'localhost', port });
  return app;
}

/** Starts the seeded stack and the exported preview on free ports, and returns the teardown. */
export default async function setUpStack() {
  const ports = {};
  for (const name of Object.keys(DEFAULT_PORTS)) ports[name] = await getPort({ host: '127.0.0.1' });

  const database = await createTemporaryDatabase();
  const preview = await servePreview(ports.preview);
  const stack = await startStack({ databaseUrl: database.url, ports });
  await seedActivity(stack, await seedCatalogue(stack));
  const anna = await signInShopper(stack.urls, TEST_LOGINS.anna);
  process.env.E2E_STACK = JSON.stringify({ urls: stack.urls, apiKeys: stack.apiKeys, anna });

  return async function tearDownStack() {
    await Promise.all([preview.close(), stack.close()]);
    await database.drop();
  };
}
