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

/** The tags that rule food out. The other tags say what a shopper likes. */
export const DIETARY_TAGS = ['vegetarian', 'vegan', 'gluten-free', 'dairy-free'];

/** Returns `tags` with those that follow from them: vegan food is vegetarian and dairy-free. */
export function addImpliedTags(tags) {
  return tags.includes('vegan') ? [...new Set([...tags, 'vegetarian', 'dairy-free'])] : tags;
}

/** Returns false if `tags` mark meat or fish and `tastePrefs` are vegetarian or vegan. */
export function fitsDiet(tags, tastePrefs) {
  const isMeatOrFish = tags.includes('meat') || tags.includes('fish');
  return !isMeatOrFish || !addImpliedTags(tastePrefs).includes('vegetarian');
}

/** Returns `tags` in their stored form, such as 'gluten-free', without duplicates. */
export function normalizeTags(tags) {
  return [...new Set(tags.map((tag) => splitWords(tag).join('-')).filter(Boolean))];
}
