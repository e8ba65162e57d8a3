import { ApiError } from '../../errors/ApiError.js';
import {
  allowNull,
  defineEnum,
  defineNonBlankText,
  defineObject,
  EXTERNAL_CODE,
  INSTANT,
  STRING,
  UUID,
} from '../../http/schemas.js';
import { createOrderingSession, exchangeOrderingToken, reportOrderStatus } from './service.js';
import { ORDER_STATUSES } from './statuses.js';

const SHOPPER_IDENTITY = defineObject({
  userId: UUID,
  email: STRING,
  displayName: STRING,
  cardNumber: STRING,
  favouriteStoreCode: allowNull(STRING),
});

const ORDER_FIELDS = {
  userId: UUID,
  fulfilment: defineEnum(['pickup', 'delivery']),
  status: defineEnum(ORDER_STATUSES),
  updatedAt: INSTANT,
};

export function registerOrderingRoutes(app, context) {
  app.addHook('preValidation', async () => {
    if (context.config.ORDERING_URL) return;
    const details = { parameter: 'ORDERING_URL', reason: 'is not set on the server' };
    throw new ApiError('ORDERING_NOT_CONFIGURED', details);
  });

  app.post('/orders/session', {
    schema: {
      summary: 'Create the single-use address that opens the online shop signed in',
      body: allowNull(defineObject({}, { orderId: allowNull(EXTERNAL_CODE) })),
      response: { 201: defineObject({ token: STRING, url: STRING, expiresAt: INSTANT }) },
    },
    handler: async ({ userId, body }, reply) =>
      reply.code(201).send(await createOrderingSession(context, { ...body, userId })),
  });

  app.post('/ordering/sessions', {
    config: { access: 'ordering' },
    schema: {
      summary: "Exchange a single-use token for the shopper's identity",
      body: defineObject({ token: defineNonBlankText(200) }),
      response: { 200: SHOPPER_IDENTITY },
    },
    handler: ({ body }) => exchangeOrderingToken(context, body.token),
  });

  app.put('/ordering/orders/:orderId', {
    config: { access: 'ordering' },
    schema: {
      summary: "Report an order's status, which notifies the shopper",
      params: defineObject({ orderId: EXTERNAL_CODE }),
      body: defineObject(ORDER_FIELDS),
      response: { 200: defineObject({ orderId: STRING, ...ORDER_FIELDS }) },
    },
    handler: ({ params, body }) =>
      reportOrderStatus(context, { ...params, ...body, updatedAt: new Date(body.updatedAt) }),
  });
}
