import {
  defineArray,
  defineCollection,
  defineObject,
  defineText,
  UUID,
} from '../../http/schemas.js';
import { FLYER_SUMMARY } from '../flyers/schemas.js';
import { listCurrentFlyers } from '../flyers/service.js';
import { STORE, STORE_INPUT } from './schemas.js';
import { searchStores } from './searchService.js';
import { getStore } from './service.js';
import { createStoreJsonLoader } from './storeJsonCache.js';

const { lat, lng } = STORE_INPUT.properties;
const STORE_DETAIL = defineObject({ ...STORE.properties, flyers: defineArray(FLYER_SUMMARY) });
const COMMA = Buffer.from(',');

function joinCollection(jsonItems) {
  const parts = [];
  for (const json of jsonItems) parts.push(COMMA, json);
  return Buffer.concat([Buffer.from('{"items":['), ...parts.slice(1), Buffer.from(']}')]);
}

export function registerStoreRoutes(app, context) {
  const loadStoreJson = createStoreJsonLoader(context);

  app.get('/stores', {
    config: { access: 'public' },
    schema: {
      summary: 'Find stores by position or locality',
      description:
        'With `lat` and `lng`: the 30 nearest within 50 km. With `city`: those of a town or postal code.',
      querystring: defineObject({}, { lat, lng, city: defineText(120) }),
      response: { 200: defineCollection(STORE) },
    },
    handler: async (request, reply) => {
      const references = await searchStores(context, request.query);
      const jsonItems = await loadStoreJson(references, reply.compileSerializationSchema(STORE));
      return reply.type('application/json; charset=utf-8').send(joinCollection(jsonItems));
    },
  });

  app.get('/stores/:id', {
    config: { access: 'public' },
    schema: {
      summary: 'Read a store with its current flyers',
      params: defineObject({ id: UUID }),
      response: { 200: STORE_DETAIL },
    },
    handler: async (request) => {
      const store = await getStore(context, request.params.id);
      return { ...store, flyers: await listCurrentFlyers(context, store) };
    },
  });
}
