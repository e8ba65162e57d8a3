import { createReadStream } from 'node:fs';
import { createRequire } from 'node:module';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { createApiClient } from '../apiClient.js';
import { sendPage } from '../html.js';
import { ACTIONS } from './actions.js';
import { renderSimulator } from './page.js';

const require = createRequire(import.meta.url);

const SCRIPT_PATHS = {
  '/zxing.js': require.resolve('@zxing/library/umd/index.min.js'),
  '/scanner.js': require.resolve('./scanner.js'),
};

/**
 * Serves a page that acts as a checkout and a store entrance for the published `catalogue`.
 * It holds API keys, so it listens on loopback only.
 */
export async function startPosSimulator({ port, urls, apiKeys, catalogue }) {
  const context = {
    pos: createApiClient(urls.api, apiKeys.pos),
    admin: createApiClient(urls.api, apiKeys.admin),
    products: catalogue.products,
  };

  async function runAction(form) {
    try {
      return { message: await ACTIONS[form.action](context, form) };
    } catch (error) {
      return { message: error.body?.message ?? error.message, isError: true };
    }
  }

  function sendSimulator(reply, form, outcome) {
    return sendPage(reply, {
      title: 'Bilberry POS simulator',
      content: renderSimulator({ ...catalogue, form, outcome }),
    });
  }

  const app = Fastify({ forceCloseConnections: true });
  await app.register(formBody);
  for (const [url, scriptPath] of Object.entries(SCRIPT_PATHS)) {
    app.get(url, (request, reply) =>
      reply.type('text/javascript').send(createReadStream(scriptPath)),
    );
  }
  app.get('/', (request, reply) => sendSimulator(reply, {}));
  app.post('/', async ({ body }, reply) => sendSimulator(reply, body, await runAction(body)));

  return { url: await app.listen({ host: '127.0.0.1', port }), close: () => app.close() };
}
