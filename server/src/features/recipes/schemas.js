import { RECIPE_LIMITS } from '@bilberry/domain';
import {
  allowNull,
  CURSOR,
  defineArray,
  defineEnum,
  defineInteger,
  defineNonBlankText,
  defineObject,
  defineText,
  EXTERNAL_CODE,
  HTTP_URL,
  INSTANT,
  INTEGER,
  NUMBER,
  STRING,
  TAGS,
  UUID,
} from '../../http/schemas.js';

const QUANTITY = allowNull({
  ...NUMBER,
  minimum: RECIPE_LIMITS.minQuantity,
  maximum: RECIPE_LIMITS.maxQuantity,
});

const INGREDIENT_TEXT = defineNonBlankText(RECIPE_LIMITS.ingredientNameLength);

const INGREDIENT = defineObject(
  { name: INGREDIENT_TEXT },
  {
    qty: QUANTITY,
    maxQty: { ...QUANTITY, description: 'The upper end of a range that starts at qty' },
    unit: allowNull(defineText(RECIPE_LIMITS.unitLength)),
  },
);

const INGREDIENT_OR_LINE = {
  ...INGREDIENT,
  ...INGREDIENT_TEXT,
  type: ['object', 'string'],
  description: 'The fields, or a line of text such as "400 g spaghetti"',
};

const REQUIRED_FIELDS = {
  title: defineNonBlankText(RECIPE_LIMITS.titleLength),
  servings: defineInteger(1, RECIPE_LIMITS.servings),
  ingredients: defineArray(INGREDIENT_OR_LINE, {
    minItems: 1,
    maxItems: RECIPE_LIMITS.ingredientCount,
  }),
  steps: defineArray(defineNonBlankText(RECIPE_LIMITS.stepLength), {
    minItems: 1,
    maxItems: RECIPE_LIMITS.stepCount,
  }),
};

const OPTIONAL_FIELDS = {
  tips: allowNull(defineText(RECIPE_LIMITS.tipsLength)),
  tags: { ...TAGS, default: [] },
};

export const PERSONAL_RECIPE_INPUT = defineObject(REQUIRED_FIELDS, OPTIONAL_FIELDS);

export const PUBLISHED_RECIPE_INPUT = defineObject(REQUIRED_FIELDS, {
  ...OPTIONAL_FIELDS,
  photoUrl: allowNull(HTTP_URL),
});

export const RECIPE_PARAMS = defineObject({ id: UUID });
export const EXTERNAL_ID_PARAMS = defineObject({ externalId: EXTERNAL_CODE });

export const SEARCH_QUERY = defineObject(
  {},
  {
    q: { ...defineText(100), description: 'Prefixes of words in the title, ingredients or tags' },
    tags: {
      ...defineText(1000),
      description: 'Comma-separated. A recipe needs every dietary tag and one of the others.',
    },
    ingredients: { ...defineText(1500), description: 'Comma-separated available ingredients' },
    cursor: CURSOR,
  },
);

const SUMMARY_FIELDS = {
  id: UUID,
  source: defineEnum(['user', 'external']),
  externalId: allowNull(STRING),
  title: STRING,
  servings: INTEGER,
  photoUrl: allowNull(STRING),
  tags: defineArray(STRING),
};

export const RECIPE_SUMMARY = defineObject(
  { ...SUMMARY_FIELDS, ingredientCount: INTEGER },
  { matchedCount: INTEGER, matchScore: NUMBER },
);

export const RECIPE = defineObject({
  ...SUMMARY_FIELDS,
  ownerId: allowNull(UUID),
  ingredients: defineArray(INGREDIENT),
  steps: defineArray(STRING),
  tips: allowNull(STRING),
  updatedAt: INSTANT,
});
