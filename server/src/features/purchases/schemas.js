import {
  allowNull,
  defineArray,
  defineInteger,
  defineNonBlankText,
  defineObject,
  defineText,
  EXTERNAL_CODE,
  INSTANT,
  INTEGER,
  MONEY,
  NUMBER,
  STRING,
  UUID,
} from '../../http/schemas.js';
import { CARD_NUMBER, MAX_POINTS } from '../loyalty/schemas.js';

const LINE_TOTAL = {
  type: 'string',
  pattern: '^-?\\d{1,8}(\\.\\d{1,2})?$',
  description: 'The amount after the discount. A voucher or a returned deposit is negative.',
};

const LINE_INPUT = defineObject(
  { desc: defineNonBlankText(200), total: LINE_TOTAL },
  {
    ean: allowNull(defineText(64)),
    qty: allowNull({ type: 'number', minimum: -1_000_000, maximum: 1_000_000 }),
    discount: allowNull(MONEY),
  },
);

export const PURCHASE_INPUT = defineObject(
  {
    receiptId: EXTERNAL_CODE,
    storeCode: EXTERNAL_CODE,
    cardNumber: CARD_NUMBER,
    at: INSTANT,
    amount: MONEY,
    lines: defineArray(LINE_INPUT, { maxItems: 1000 }),
  },
  { points: allowNull(defineInteger(0, MAX_POINTS)), paymentId: allowNull(EXTERNAL_CODE) },
);

export const REFUND_INPUT = defineObject({
  refundId: EXTERNAL_CODE,
  storeCode: EXTERNAL_CODE,
  receiptId: EXTERNAL_CODE,
  amount: MONEY,
});

export const POINTS_CHANGE = defineObject({ id: UUID, points: INTEGER, pointsBalance: INTEGER });

export const PURCHASE = defineObject({
  id: UUID,
  storeId: UUID,
  storeName: STRING,
  at: INSTANT,
  storeDate: STRING,
  storeTime: STRING,
  amount: STRING,
  discount: STRING,
  points: INTEGER,
  refundedAmount: STRING,
  refundedPoints: INTEGER,
});

const LINE = defineObject(
  { desc: STRING, total: STRING },
  {
    ean: STRING,
    qty: NUMBER,
    discount: STRING,
    productId: UUID,
    productName: STRING,
    imageUrl: allowNull(STRING),
  },
);

export const RECEIPT = defineObject({
  ...PURCHASE.properties,
  receiptId: STRING,
  paymentId: allowNull(STRING),
  lines: defineArray(LINE),
});

export const SPENDING_SUMMARY = defineObject({
  amount: STRING,
  discount: STRING,
  months: defineArray(defineObject({ month: STRING, amount: STRING, discount: STRING })),
});
