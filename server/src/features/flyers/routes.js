import { defineObject, UUID } from '../../http/schemas.js';
import { STORE_QUERY } from '../promotions/schemas.js';
import { CURRENT_FLYERS, FLYER } from './schemas.js';
import { getCurrentFlyer, getCurrentFlyers } from './service.js';

export function registerFlyerRoutes(app, context) {
  app.get('/flyers', {
    config: { access: 'public' },
    schema: {
      summary: "List the flyers that are valid on the store's date",
      querystring: STORE_QUERY,
      response: { 200: CURRENT_FLYERS },
    },
    handler: (request) => getCurrentFlyers(context, request.query),
  });

  app.get('/flyers/:flyerId', {
    config: { access: 'public' },
    schema: {
      summary: 'Read a current flyer with its pages and promotions',
      params: defineObject({ flyerId: UUID }),
      querystring: STORE_QUERY,
      response: { 200: FLYER },
    },
    handler: (request) => getCurrentFlyer(context, { ...request.query, ...request.params }),
  });
}
