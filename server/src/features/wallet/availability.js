import { ApiError } from '../../errors/ApiError.js';

/** Makes every route in the scope `app` refuse when no payment gateway is configured. */
export function requirePaymentGateway(app, { paymentGateway }) {
  if (paymentGateway) return;
  app.addHook('preValidation', async () => {
    throw new ApiError('WALLET_NOT_CONFIGURED', {
      parameter: 'PAYMENT_GATEWAY_URL',
      reason: 'is not set on the server',
    });
  });
}
