import { COOKBOOK_LIMITS } from '@bilberry/domain';
import {
  allowNull,
  defineArray,
  defineNonBlankText,
  defineObject,
  STRING,
  UUID,
} from '../../http/schemas.js';
import { RECIPE } from '../recipes/schemas.js';

const NAME = defineNonBlankText(COOKBOOK_LIMITS.nameLength);

export const COOKBOOK_PARAMS = defineObject({ id: UUID });
export const ENTRY_PARAMS = defineObject({ id: UUID, recipeId: UUID });

export const NEW_COOKBOOK = defineObject(
  { id: UUID, name: NAME },
  { recipeId: { ...allowNull(UUID), description: 'A first recipe to save in the cookbook' } },
);

export const COOKBOOK_CHANGES = defineObject({ name: NAME });

export const COOKBOOK = defineObject({
  id: UUID,
  ownerId: UUID,
  name: STRING,
  recipeIds: { ...defineArray(UUID), description: 'Most recently saved first' },
});

export const RECIPE_LIBRARY = defineObject({
  cookbooks: defineArray(COOKBOOK),
  recipes: defineArray(RECIPE),
});
