import {
  allowNull,
  BOOLEAN,
  defineArray,
  defineNonBlankText,
  defineObject,
  EXTERNAL_CODE,
  HTTP_URL,
  INTEGER,
  MONEY,
  STRING,
  UUID,
} from '../../http/schemas.js';
import { PROMOTION, UTC_OFFSETS, VALIDITY_PERIOD } from '../promotions/schemas.js';
import { STORE_CODES } from '../stores/schemas.js';

const COORDINATE = { type: 'number', minimum: 0, maximum: 1 };
const DIMENSION = { type: 'number', exclusiveMinimum: 0, maximum: 1 };
const RECTANGLE = { x: COORDINATE, y: COORDINATE, w: DIMENSION, h: DIMENSION };

function definePages(hotspotProperties) {
  const hotspots = defineArray(defineObject({ ...RECTANGLE, ...hotspotProperties }), {
    maxItems: 60,
    default: [],
    description: 'Rectangles in fractions of the page, measured from its top left corner',
  });
  const page = defineObject({ imageUrl: HTTP_URL }, { hotspots });
  return defineArray(page, { minItems: 1, maxItems: 100 });
}

export const FLYER_PARAMS = defineObject({ flyerCode: EXTERNAL_CODE });

export const FLYER_INPUT = defineObject(
  {
    title: defineNonBlankText(120),
    ...VALIDITY_PERIOD,
    pages: definePages({ promotionCode: EXTERNAL_CODE }),
  },
  {
    storeCodes: STORE_CODES,
    coverImageUrl: allowNull({
      ...HTTP_URL,
      description: 'A 3:2 thumbnail. The default is the top of the first page.',
    }),
  },
);

export const ADMIN_FLYER = defineObject({
  id: UUID,
  flyerCode: STRING,
  ...FLYER_INPUT.properties,
  pages: definePages({ promotionCode: STRING, promotionId: UUID }),
  isWithdrawn: BOOLEAN,
});

export const FLYER_SUMMARY = defineObject({
  id: UUID,
  title: STRING,
  ...VALIDITY_PERIOD,
  coverImageUrl: STRING,
  pageCount: INTEGER,
  lowestPrice: allowNull(MONEY),
});

export const CURRENT_FLYERS = defineObject({
  items: defineArray(FLYER_SUMMARY),
  utcOffsets: UTC_OFFSETS,
});

export const FLYER = defineObject({
  id: UUID,
  title: STRING,
  ...VALIDITY_PERIOD,
  pages: definePages({ promotionId: UUID }),
  promotions: defineArray(PROMOTION),
  utcOffsets: UTC_OFFSETS,
});
