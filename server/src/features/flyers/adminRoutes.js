import { ApiError } from '../../errors/ApiError.js';
import { createPageLoader } from '../../http/pagination.js';
import { CURSOR, defineCollection, defineObject, NO_CONTENT } from '../../http/schemas.js';
import { publishFlyer } from './adminService.js';
import { findFlyerByCode, listFlyers, withdrawFlyer } from './queries.js';
import { ADMIN_FLYER, FLYER_INPUT, FLYER_PARAMS } from './schemas.js';

const loadPage = createPageLoader({ pageSize: 20, keySchemas: FLYER_PARAMS.properties });

export function registerFlyerAdminRoutes(app, context) {
  const { db } = context;

  app.put('/admin/flyers/:flyerCode', {
    config: { access: 'admin' },
    schema: {
      summary: 'Create or replace a flyer',
      description: 'A hotspot is shown only where and while its promotion is valid.',
      params: FLYER_PARAMS,
      body: FLYER_INPUT,
      response: { 200: ADMIN_FLYER },
    },
    handler: (request) => publishFlyer(context, { ...request.body, ...request.params }),
  });

  app.get('/admin/flyers', {
    config: { access: 'admin' },
    schema: {
      summary: 'List the flyers, including future, ended and withdrawn ones',
      querystring: defineObject({}, { cursor: CURSOR }),
      response: { 200: defineCollection(ADMIN_FLYER) },
    },
    handler: (request) => loadPage(request.query.cursor, (range) => listFlyers(db, range)),
  });

  app.get('/admin/flyers/:flyerCode', {
    config: { access: 'admin' },
    schema: { summary: 'Read a flyer', params: FLYER_PARAMS, response: { 200: ADMIN_FLYER } },
    handler: async (request) => {
      const flyer = await findFlyerByCode(db, request.params.flyerCode);
      if (!flyer) throw new ApiError('FLYER_NOT_FOUND', request.params);
      return flyer;
    },
  });

  app.delete('/admin/flyers/:flyerCode', {
    config: { access: 'admin' },
    schema: {
      summary: 'Withdraw a flyer',
      description: 'Its promotions stay published. Publishing it again restores it.',
      params: FLYER_PARAMS,
      response: { 204: NO_CONTENT },
    },
    handler: async (request, reply) => {
      const flyer = await withdrawFlyer(db, request.params.flyerCode);
      if (!flyer) throw new ApiError('FLYER_NOT_FOUND', request.params);
      return reply.code(204).send();
    },
  });
}
