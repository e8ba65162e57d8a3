import {
  defineNonBlankText,
  defineObject,
  EXTERNAL_CODE,
  INSTANT,
  MONEY,
  STRING,
} from '../../http/schemas.js';
import { assertStoreAccess } from '../apiKeys/service.js';
import { requirePaymentGateway } from '../wallet/availability.js';
import { cancelPayment, createPayment, getPayment, verifyPayToken } from './paymentService.js';
import { refundPayment } from './refundService.js';
import { PAYMENT_REFUND, POS_PAYMENT } from './schemas.js';

const PAY_TOKEN = defineNonBlankText(200);
const PAYMENT_PARAMS = defineObject({ paymentId: EXTERNAL_CODE });
const STORE_SELECTOR = defineObject({ storeCode: EXTERNAL_CODE });

export function registerPaymentPosRoutes(app, context) {
  requirePaymentGateway(app, context);

  app.post('/pos/pay-tokens/verify', {
    config: { access: 'pos' },
    schema: {
      summary: 'Identify the loyalty card behind a pay QR without using the token',
      body: defineObject({ payToken: PAY_TOKEN }),
      response: { 200: defineObject({ cardNumber: STRING, expiresAt: INSTANT }) },
    },
    handler: ({ body }) => verifyPayToken(context, body.payToken),
  });

  app.post('/pos/payments', {
    config: { access: 'pos' },
    schema: {
      summary: 'Charge a pay QR',
      body: defineObject({
        paymentId: EXTERNAL_CODE,
        storeCode: EXTERNAL_CODE,
        payToken: PAY_TOKEN,
        amount: MONEY,
      }),
      response: { 200: POS_PAYMENT, 201: POS_PAYMENT },
    },
    handler: async ({ body }, reply) => {
      const { payment, isReplay } = await createPayment(context, body);
      return reply.code(isReplay ? 200 : 201).send(payment);
    },
  });

  app.get('/pos/payments/:paymentId', {
    config: { access: 'pos' },
    schema: {
      summary: 'Read a payment',
      params: PAYMENT_PARAMS,
      querystring: STORE_SELECTOR,
      response: { 200: POS_PAYMENT },
    },
    handler: async ({ apiKey, params, query }) => {
      assertStoreAccess(apiKey, query.storeCode);
      return getPayment(context, { ...params, ...query });
    },
  });

  app.post('/pos/payments/:paymentId/cancel', {
    config: { access: 'pos' },
    schema: {
      summary: 'Cancel a payment, also one whose request has not arrived',
      params: PAYMENT_PARAMS,
      body: STORE_SELECTOR,
      response: { 200: POS_PAYMENT },
    },
    handler: ({ params, body }) => cancelPayment(context, { ...params, ...body }),
  });

  app.post('/pos/payments/:paymentId/refunds', {
    config: { access: 'pos', allowsAnyStore: true },
    schema: {
      summary: 'Return all or part of a payment to its card',
      params: PAYMENT_PARAMS,
      body: defineObject({ refundId: EXTERNAL_CODE, storeCode: EXTERNAL_CODE, amount: MONEY }),
      response: { 200: PAYMENT_REFUND, 201: PAYMENT_REFUND },
    },
    handler: async ({ params, body }, reply) => {
      const { refund, isReplay } = await refundPayment(context, { ...params, ...body });
      return reply.code(isReplay ? 200 : 201).send(refund);
    },
  });
}
