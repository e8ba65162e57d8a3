import { defineObject, INSTANT, NO_CONTENT } from '../../http/schemas.js';
import { USER } from '../users/schemas.js';
import { deleteAccount, exportAccount } from './service.js';

const ACCOUNT_EXPORT = {
  ...defineObject({ exportedAt: INSTANT, profile: USER }),
  description: 'Each feature adds its own properties',
  additionalProperties: true,
};

export function registerAccountRoutes(app, context) {
  app.get('/me/export', {
    schema: { summary: 'Export everything held about the user', response: { 200: ACCOUNT_EXPORT } },
    handler: (request, reply) => {
      reply.header('cache-control', 'no-store');
      return exportAccount(context, request.userId);
    },
  });

  app.delete('/me', {
    schema: { summary: 'Delete the account', response: { 204: NO_CONTENT } },
    handler: async (request, reply) => {
      await deleteAccount(context, request.userId);
      return reply.code(204).send();
    },
  });
}
