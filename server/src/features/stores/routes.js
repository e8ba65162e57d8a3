import { defineCollection, defineObject, defineText, UUID } from '../../http/schemas.js';
import { STORE, STORE_INPUT } from './schemas.js';
import { searchStores } from './searchService.js';
import { getStore } from './service.js';
import { addUtcOffsets } from './utcOffsets.js';

const { lat, lng } = STORE_INPUT.properties;

export function registerStoreRoutes(app, context) {
  app.get('/stores', {
    config: { access: 'public' },
    schema: {
      summary: 'Find stores by position or locality',
      description:
        'With `lat` and `lng`: the 30 nearest within 50 km. With `city`: those of a town or postal code.',
      querystring: defineObject({}, { lat, lng, city: defineText(120) }),
      response: { 200: defineCollection(STORE) },
    },
    handler: async (request) => {
      const stores = await searchStores(context, request.query);
      return { items: stores.map((store) => addUtcOffsets(store, context.clock.now())) };
    },
  });

  app.get('/stores/:id', {
    config: { access: 'public' },
    schema: {
      summary: 'Read a store',
      params: defineObject({ id: UUID }),
      response: { 200: STORE },
    },
    handler: (request) => getStore(context, request.params.id),
  });
}
