import { splitWords } from './text.js';

export const MAX_TAG_LENGTH = 40;
export const MAX_TAG_COUNT = 20;

/** The tags that the app offers as taste preferences. Recipes and promotions may carry others. */
export const TASTE_TAGS = [
  'vegetarian',
  'quick',
  'gluten-free',
  'vegan',
  'dairy-free',
  'healthy',
  'budget',
  'family',
  'italian',
  'fish',
  'meat',
  'spicy',
  'dessert',
];

/** Returns `tags` in their stored form, such as 'gluten-free', without duplicates. */
export function normalizeTags(tags) {
  return [...new Set(tags.map((tag) => splitWords(tag).join('-')).filter(Boolean))];
}
