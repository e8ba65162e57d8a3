import { MAX_PIN_LENGTH } from '@bilberry/domain';
import {
  allowNull,
  BOOLEAN,
  defineArray,
  defineInteger,
  defineNonBlankText,
  defineObject,
  EXTERNAL_CODE,
  INSTANT,
  INTEGER,
  STRING,
} from '../../http/schemas.js';

/** The most points that one request may name. */
export const MAX_POINTS = 100_000_000;
export const SIGNED_POINTS = defineInteger(-MAX_POINTS, MAX_POINTS);

export const CARD_NUMBER = {
  ...defineNonBlankText(32),
  description: 'Spaces and hyphens are ignored.',
};

export const LOYALTY_CARD = defineObject({
  cardNumber: STRING,
  pointsBalance: INTEGER,
  updatedAt: INSTANT,
  linkedCardNumbers: defineArray(STRING),
});

export const CARD_LINK_INPUT = defineObject({
  cardNumber: CARD_NUMBER,
  pin: defineNonBlankText(MAX_PIN_LENGTH),
});

export const LEDGER_ENTRY = defineObject({
  id: INTEGER,
  kind: STRING,
  points: INTEGER,
  at: INSTANT,
});

const AUDITED_LEDGER_ENTRY = defineObject({
  ...LEDGER_ENTRY.properties,
  referenceId: STRING,
  reason: allowNull(STRING),
  apiKeyName: allowNull(STRING),
});

export const CARD_LEDGER = defineObject(
  {
    cardNumber: STRING,
    pointsBalance: INTEGER,
    hasAccount: BOOLEAN,
    linkedCardNumbers: defineArray(STRING),
    items: defineArray(AUDITED_LEDGER_ENTRY),
  },
  { nextCursor: STRING },
);

export const ADJUSTMENT_INPUT = defineObject({
  id: EXTERNAL_CODE,
  points: SIGNED_POINTS,
  reason: defineNonBlankText(500),
});

export const ADJUSTMENT = defineObject({
  id: STRING,
  points: INTEGER,
  reason: STRING,
  pointsBalance: INTEGER,
});
