import helmet from '@fastify/helmet';
import { ApiError } from '../../errors/ApiError.js';
import { renderInviteErrorPage, renderInvitePage } from './invitePage.js';
import { getInvite } from './inviteService.js';
import { INVITE_PARAMS } from './schemas.js';

export async function registerInvitePageRoutes(app, context) {
  await app.register(helmet);

  app.get('/invites/:code', {
    config: { access: 'public' },
    schema: {
      summary: 'Show the HTML page that opens an invite in the app',
      params: INVITE_PARAMS,
    },
    handler: async ({ params, ip }, reply) => {
      reply.type('text/html; charset=utf-8').header('cache-control', 'no-store');
      try {
        return renderInvitePage(await getInvite(context, { ...params, ipAddress: ip }));
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        return reply.code(error.statusCode).send(renderInviteErrorPage(error.message));
      }
    },
  });
}
