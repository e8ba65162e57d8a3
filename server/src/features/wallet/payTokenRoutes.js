import { allowNull, defineEnum, defineObject, INSTANT, STRING, UUID } from '../../http/schemas.js';
import { USER_PAYMENT } from '../payments/schemas.js';
import { requirePaymentGateway } from './availability.js';
import { createPayToken, getPayTokenStatus } from './payTokenService.js';
import { WALLET_CARD } from './schemas.js';

const NEW_PAY_TOKEN = defineObject({
  id: UUID,
  payToken: STRING,
  expiresAt: INSTANT,
  card: WALLET_CARD,
});

const PAY_TOKEN_STATUS = defineObject({
  id: UUID,
  status: defineEnum(['issued', 'used', 'expired']),
  payment: allowNull(USER_PAYMENT),
});

export function registerPayTokenRoutes(app, context) {
  requirePaymentGateway(app, context);

  app.post('/wallet/pay-token', {
    schema: {
      summary: 'Create the single-use token of a pay QR, for the default card or cardId',
      body: allowNull(defineObject({}, { cardId: allowNull(UUID) })),
      response: { 201: NEW_PAY_TOKEN },
    },
    handler: async ({ userId, body }, reply) =>
      reply.code(201).send(await createPayToken(context, { ...body, userId })),
  });

  app.get('/wallet/pay-tokens/:id', {
    schema: {
      summary: 'Read the status of a pay token and its payment',
      params: defineObject({ id: UUID }),
      response: { 200: PAY_TOKEN_STATUS },
    },
    handler: ({ userId, params }) => getPayTokenStatus(context, { ...params, userId }),
  });
}
