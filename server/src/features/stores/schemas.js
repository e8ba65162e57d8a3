import {
  allowNull,
  BOOLEAN,
  DATE,
  defineArray,
  defineInteger,
  defineNonBlankText,
  defineObject,
  defineText,
  EXTERNAL_CODE,
  INSTANT,
  INTEGER,
  STRING,
  UUID,
} from '../../http/schemas.js';
import { MAX_CATEGORY_LENGTH } from '../products/schemas.js';

export const MAX_INTERVALS_PER_DAY = 6;

const OPENING_TIME = { type: 'string', pattern: '^([01][0-9]|2[0-3]):[0-5][0-9](:00)?$' };
const CLOSING_TIME = { type: 'string', pattern: '^(([01][0-9]|2[0-3]):[0-5][0-9]|24:00)(:00)?$' };
const LABELS = defineArray(defineNonBlankText(80), { maxItems: 50, default: [] });

const OPENING_INTERVAL = defineObject({
  weekday: defineInteger(0, 6),
  opens: OPENING_TIME,
  closes: CLOSING_TIME,
});

const SPECIAL_DAY = defineObject(
  { date: DATE },
  {
    closed: { ...BOOLEAN, default: false },
    opens: allowNull(OPENING_TIME),
    closes: allowNull(CLOSING_TIME),
  },
);

export const STORE_INPUT = defineObject(
  {
    name: defineNonBlankText(120),
    address: defineNonBlankText(200),
    city: defineNonBlankText(120),
    lat: { type: 'number', minimum: -90, maximum: 90 },
    lng: { type: 'number', minimum: -180, maximum: 180 },
    timezone: defineNonBlankText(64),
  },
  {
    postalCode: allowNull(defineText(20)),
    departments: LABELS,
    services: LABELS,
    openingHours: defineArray(OPENING_INTERVAL, {
      maxItems: 7 * MAX_INTERVALS_PER_DAY,
      default: [],
    }),
    specialDays: defineArray(SPECIAL_DAY, { maxItems: 400, default: [] }),
  },
);

export const STORE = defineObject({
  id: UUID,
  storeCode: STRING,
  ...STORE_INPUT.properties,
  queueActive: BOOLEAN,
  categoryOrder: defineArray(STRING),
  utcOffsets: defineArray(defineObject({ from: INSTANT, offsetMinutes: INTEGER })),
});

export const ADMIN_STORE = defineObject({ ...STORE.properties, isWithdrawn: BOOLEAN });

export const CATEGORY_ORDER = defineObject({
  categories: defineArray(defineNonBlankText(MAX_CATEGORY_LENGTH), { maxItems: 200 }),
});

export const STORE_PARAMS = defineObject({ storeCode: EXTERNAL_CODE });

export const STORE_CODES = allowNull(
  defineArray(EXTERNAL_CODE, {
    minItems: 1,
    maxItems: 10_000,
    description: 'Null or omitted means every store',
  }),
);
