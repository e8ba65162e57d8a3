import { MAX_WALLET_CARD_COUNT } from '@bilberry/domain';

export const WALLET_ERRORS = {
  WALLET_NOT_CONFIGURED: { statusCode: 404, message: 'Paying with the app is not available.' },
  PAYMENT_GATEWAY_UNAVAILABLE: {
    statusCode: 503,
    message: 'We cannot reach the payment provider. Try again shortly.',
  },
  PROVIDER_TOKEN_INVALID: {
    statusCode: 404,
    message: 'We could not confirm that card. Please add it again.',
  },
  WALLET_FULL: {
    statusCode: 409,
    message: `Your wallet holds ${MAX_WALLET_CARD_COUNT} cards. Remove one to add another.`,
  },
  WALLET_CARD_NOT_FOUND: { statusCode: 404, message: 'That card is not in your wallet.' },
  WALLET_CARD_EXPIRED: { statusCode: 409, message: 'That card has expired. Use another card.' },
  PAY_TOKEN_NOT_FOUND: { statusCode: 404, message: 'That payment code is not valid.' },
  PAY_TOKEN_EXPIRED: {
    statusCode: 409,
    message: 'payToken has expired or was replaced by a newer one.',
  },
  PAY_TOKEN_USED: { statusCode: 409, message: 'payToken was used by another payment.' },
  PAYMENT_NOT_FOUND: {
    statusCode: 404,
    message: ({ storeCode, paymentId }) => `storeCode ${storeCode} has no paymentId ${paymentId}.`,
  },
  PAYMENT_NOT_APPROVED: {
    statusCode: 409,
    message: ({ status }) => `A refund requires payment status approved, found ${status}.`,
  },
  PAYMENT_REFUNDED: {
    statusCode: 409,
    message: ({ refundedAmount }) =>
      `A payment with refundedAmount ${refundedAmount} cannot be cancelled. Refund the remainder.`,
  },
  REFUND_EXCEEDS_PAYMENT: {
    statusCode: 409,
    message: ({ amount, refundableAmount }) =>
      `amount must be at most ${refundableAmount}, received ${amount}.`,
  },
};
