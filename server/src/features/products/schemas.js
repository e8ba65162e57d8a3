import {
  allowNull,
  BOOLEAN,
  defineNonBlankText,
  defineObject,
  defineText,
  HTTP_URL,
  STRING,
  UUID,
} from '../../http/schemas.js';

export const MAX_CATEGORY_LENGTH = 120;

export const EAN_INPUT = defineNonBlankText(64);

export const PRODUCT_INPUT = defineObject(
  { name: defineNonBlankText(300) },
  {
    brand: allowNull(defineText(500)),
    category: allowNull(defineText(MAX_CATEGORY_LENGTH)),
    imageUrl: allowNull(HTTP_URL),
  },
);

export const PRODUCT = defineObject({
  id: UUID,
  ean: STRING,
  name: STRING,
  brand: STRING,
  category: allowNull(STRING),
  imageUrl: allowNull(STRING),
});

export const ADMIN_PRODUCT = defineObject({ ...PRODUCT.properties, isWithdrawn: BOOLEAN });
