import {
  allowNull,
  BOOLEAN,
  DATE,
  defineArray,
  defineNonBlankText,
  defineObject,
  EXTERNAL_CODE,
  MONEY,
  STRING,
  TAGS,
  UUID,
} from '../../http/schemas.js';
import { STORE, STORE_CODES } from '../stores/schemas.js';

export const VALIDITY_PERIOD = { validFrom: DATE, validTo: DATE };

export const STORE_QUERY = defineObject(
  {},
  { storeId: { ...UUID, description: 'Without it, only what applies in every store' } },
);

/** The offsets of the time zone that decides validity, with which the app checks a cached copy. */
export const UTC_OFFSETS = STORE.properties.utcOffsets;

export const PROMOTION_PARAMS = defineObject({ promotionCode: EXTERNAL_CODE });

export const PROMOTION_INPUT = defineObject(
  { label: defineNonBlankText(120), price: MONEY, ...VALIDITY_PERIOD },
  {
    wasPrice: allowNull(MONEY),
    ean: allowNull(defineNonBlankText(13)),
    storeCodes: STORE_CODES,
    tags: { ...TAGS, default: [] },
  },
);

export const ADMIN_PROMOTION = defineObject({
  id: UUID,
  promotionCode: STRING,
  productId: allowNull(UUID),
  ...PROMOTION_INPUT.properties,
  isWithdrawn: BOOLEAN,
});

export const PROMOTION = defineObject({
  id: UUID,
  label: STRING,
  price: MONEY,
  wasPrice: allowNull(MONEY),
  ...VALIDITY_PERIOD,
  tags: defineArray(STRING),
  productId: allowNull(UUID),
  ean: allowNull(STRING),
  productName: allowNull(STRING),
  brand: allowNull(STRING),
  category: allowNull(STRING),
  imageUrl: allowNull(STRING),
});

export const CURRENT_PROMOTIONS = defineObject({
  items: defineArray(PROMOTION),
  utcOffsets: UTC_OFFSETS,
});
