import {
  allowNull,
  BOOLEAN,
  defineEnum,
  defineInteger,
  defineNonBlankText,
  defineObject,
  defineText,
  HTTP_URL,
  INSTANT,
  INTEGER,
  STRING,
  UUID,
} from '../../http/schemas.js';
import { MAX_POINTS } from '../loyalty/schemas.js';

const POINTS_COST = defineInteger(1, MAX_POINTS);

export const REWARD_INPUT = defineObject(
  { name: defineNonBlankText(120), pointsCost: POINTS_COST },
  {
    description: { ...defineText(1000), default: '' },
    imageUrl: allowNull(HTTP_URL),
    active: { ...BOOLEAN, default: true },
  },
);

export const REWARD = defineObject({
  id: UUID,
  rewardCode: STRING,
  name: STRING,
  description: STRING,
  pointsCost: INTEGER,
  imageUrl: allowNull(STRING),
  active: BOOLEAN,
});

export const REDEMPTION_INPUT = defineObject(
  { id: UUID },
  { pointsCost: { ...POINTS_COST, description: 'The cost shown. Any other cost is refused.' } },
);

export const REDEMPTION = defineObject({
  id: UUID,
  status: defineEnum(['pending', 'confirmed', 'failed']),
  failureReason: { ...allowNull(STRING), description: 'cancelled, expired or unavailable' },
  redemptionCode: STRING,
  rewardId: UUID,
  rewardCode: STRING,
  rewardName: STRING,
  imageUrl: allowNull(STRING),
  points: INTEGER,
  at: INSTANT,
  expiresAt: INSTANT,
  settledAt: allowNull(INSTANT),
});
