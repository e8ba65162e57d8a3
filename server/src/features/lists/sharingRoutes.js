import { defineObject, INSTANT, NO_CONTENT, STRING, UUID } from '../../http/schemas.js';
import { createInvite, joinList } from './inviteService.js';
import { leaveList, removeMember } from './memberService.js';
import { INVITE_PARAMS, LIST, LIST_PARAMS } from './schemas.js';

export function registerSharingRoutes(app, context) {
  app.post('/lists/:id/invites', {
    schema: {
      summary: 'Create an invite to a list',
      params: LIST_PARAMS,
      response: { 201: defineObject({ code: STRING, url: STRING, expiresAt: INSTANT }) },
    },
    handler: async ({ params, userId }, reply) => {
      const invite = await createInvite(context, { listId: params.id, userId });
      return reply.code(201).send(invite);
    },
  });

  app.post('/invites/:code/join', {
    schema: { summary: 'Join a list', params: INVITE_PARAMS, response: { 200: LIST } },
    handler: ({ params, userId, ip }) => joinList(context, { ...params, userId, ipAddress: ip }),
  });

  app.post('/lists/:id/leave', {
    schema: {
      summary: 'Leave a list',
      description:
        'Ownership passes to the member who joined first. A list without members is deleted.',
      params: LIST_PARAMS,
      response: { 204: NO_CONTENT },
    },
    handler: async ({ params, userId }, reply) => {
      await leaveList(context, { listId: params.id, userId });
      return reply.code(204).send();
    },
  });

  app.delete('/lists/:id/members/:userId', {
    schema: {
      summary: 'Remove a member and revoke the open invites, as the owner',
      params: defineObject({ id: UUID, userId: UUID }),
      response: { 204: NO_CONTENT },
    },
    handler: async ({ params, userId }, reply) => {
      await removeMember(context, { listId: params.id, userId, memberId: params.userId });
      return reply.code(204).send();
    },
  });
}
