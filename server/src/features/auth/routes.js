import { VERIFICATION_CODE_LENGTH } from '@bilberry/domain';
import { defineObject, defineText, NO_CONTENT, STRING, UUID } from '../../http/schemas.js';
import { USER } from '../users/schemas.js';
import { createChallenge, verifyChallenge } from './challengeService.js';
import { revokeSession } from './sessionService.js';

const VERIFICATION_CODE = { type: 'string', pattern: `^[0-9]{${VERIFICATION_CODE_LENGTH}}$` };

export function registerAuthRoutes(app, context) {
  app.post('/auth/codes', {
    config: { access: 'public' },
    schema: {
      summary: 'Email a sign-in code',
      body: defineObject({ email: defineText(500) }),
      response: { 202: defineObject({ challengeId: UUID }) },
    },
    handler: async (request, reply) => {
      const challenge = await createChallenge(context, { ...request.body, ipAddress: request.ip });
      return reply.code(202).send(challenge);
    },
  });

  app.post('/auth/sessions', {
    config: { access: 'public' },
    schema: {
      summary: 'Exchange a sign-in code for a session token',
      body: defineObject({ challengeId: UUID, verificationCode: VERIFICATION_CODE }),
      response: { 201: defineObject({ token: STRING, user: USER }) },
    },
    handler: async (request, reply) => {
      const session = await verifyChallenge(context, { ...request.body, ipAddress: request.ip });
      return reply.code(201).send(session);
    },
  });

  app.delete('/auth/sessions/current', {
    schema: { summary: 'Sign out', response: { 204: NO_CONTENT } },
    handler: async (request, reply) => {
      await revokeSession(context, request.sessionId);
      return reply.code(204).send();
    },
  });
}
