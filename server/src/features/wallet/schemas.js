import { BOOLEAN, defineObject, INTEGER, STRING, UUID } from '../../http/schemas.js';

export const WALLET_CARD = defineObject({
  id: UUID,
  brand: STRING,
  last4: STRING,
  expMonth: INTEGER,
  expYear: INTEGER,
  isDefault: BOOLEAN,
  isLoyaltyLinked: BOOLEAN,
  isExpired: BOOLEAN,
});
