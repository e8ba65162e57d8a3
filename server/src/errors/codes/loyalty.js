export const LOYALTY_ERRORS = {
  CARD_CREDENTIALS_INCORRECT: {
    statusCode: 400,
    message: 'That card number and PIN do not match. Check both and try again.',
  },
  LOYALTY_CARD_NOT_FOUND: {
    statusCode: 404,
    message: ({ cardNumber }) => `No loyalty card has cardNumber ${cardNumber}.`,
  },
  PURCHASE_NOT_FOUND: { statusCode: 404, message: 'We could not find that receipt.' },
  RECEIPT_NOT_FOUND: {
    statusCode: 404,
    message: ({ storeCode, receiptId }) =>
      `No purchase has storeCode ${storeCode} and receiptId ${receiptId}.`,
  },
  REWARD_NOT_FOUND: { statusCode: 404, message: 'That reward is not in the catalogue.' },
  REDEMPTION_NOT_FOUND: { statusCode: 404, message: 'We could not find that collection code.' },
  CARD_ALREADY_LINKED: {
    statusCode: 409,
    message: 'That card belongs to another account. Ask at the customer service desk.',
  },
  REFUND_EXCEEDS_RECEIPT: {
    statusCode: 409,
    message: ({ amount, refundableAmount }) =>
      `amount must be at most the receipt's unrefunded ${refundableAmount}, received ${amount}.`,
  },
  INSUFFICIENT_POINTS: {
    statusCode: 409,
    message: 'You do not have enough points for this reward yet.',
  },
  REWARD_COST_CHANGED: {
    statusCode: 409,
    message: 'The points for this reward have changed. Check them and try again.',
  },
  REDEMPTION_ALREADY_CONFIRMED: {
    statusCode: 409,
    message: 'This reward has already been collected.',
  },
  REDEMPTION_FAILED: {
    statusCode: 409,
    message: ({ failureReason }) =>
      `The redemption has failureReason ${failureReason}, and its points were restored.`,
  },
};
