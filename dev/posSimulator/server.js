import { createReadStream } from 'node:fs';
import formBody from '@fastify/formbody';
import Fastify from 'fastify';
import { createApiClient } from '../apiClient.js';
import { decodeBarcodeImage } from '../barcodes.js';
import { sendPage } from '../html.js';
import { ACTIONS } from './actions.js';
import { renderSimulator } from './page.js';

const SCRIPT_NAMES = ['scanner.js', 'validation.js'];
const MAX_IMAGE_BYTES = 20_000_000;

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
  app.addContentTypeParser(/^image\//, { parseAs: 'buffer' }, async (request, body) => body);
  for (const name of SCRIPT_NAMES) {
    app.get(`/${name}`, (request, reply) =>
      reply.type('text/javascript').send(createReadStream(new URL(name, import.meta.url))),
    );
  }
  app.post(
    '/decode',
    { bodyLimit: MAX_IMAGE_BYTES },
    async ({ body }) => (await decodeBarcodeImage(body)) ?? '',
  );
  app.get('/', (request, reply) => sendSimulator(reply, {}));
  app.post('/', async ({ body }, reply) => sendSimulator(reply, body, await runAction(body)));

  return { url: await app.listen({ host: '127.0.0.1', port }), close: () => app.close() };
}
