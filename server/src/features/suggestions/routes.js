import { defineCollection } from '../../http/schemas.js';
import { PRODUCT } from '../products/schemas.js';
import { getRepurchaseSuggestions } from './service.js';

export function registerSuggestionRoutes(app, context) {
  app.get('/products/suggestions', {
    schema: {
      summary: 'List up to 10 products to buy again',
      description: 'It is empty while the user has `purchaseSuggestionsEnabled` off.',
      response: { 200: defineCollection(PRODUCT) },
    },
    handler: async (request) => ({
      items: await getRepurchaseSuggestions(context, request.userId),
    }),
  });
}
