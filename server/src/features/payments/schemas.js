import {
  allowNull,
  defineEnum,
  defineObject,
  INSTANT,
  INTEGER,
  STRING,
  UUID,
} from '../../http/schemas.js';

const PAYMENT_STATUS = defineEnum(['pending', 'approved', 'declined', 'cancelled']);

export const POS_PAYMENT = defineObject({
  paymentId: STRING,
  status: PAYMENT_STATUS,
  cardNumber: allowNull(STRING),
  amount: allowNull(STRING),
  refundedAmount: STRING,
  chargeKey: UUID,
});

export const PAYMENT_REFUND = defineObject({
  refundId: STRING,
  status: defineEnum(['pending', 'approved', 'declined']),
  amount: STRING,
});

export const USER_PAYMENT = defineObject({
  id: UUID,
  status: PAYMENT_STATUS,
  amount: STRING,
  refundedAmount: STRING,
  storeName: STRING,
  card: defineObject({ brand: STRING, last4: STRING }),
  createdAt: INSTANT,
  purchaseId: allowNull(UUID),
  points: allowNull(INTEGER),
});
