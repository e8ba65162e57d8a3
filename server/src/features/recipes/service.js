import { normalizeTags, parseIngredientLine, RECIPE_LIMITS } from '@bilberry/domain';
import { acquireLock } from '../../clients/database.js';
import { ApiError } from '../../errors/ApiError.js';
import { InvalidValueError } from '../../errors/InvalidValueError.js';
import {
  countPersonalRecipes,
  deletePublishedRecipe,
  upsertPersonalRecipe,
  upsertPublishedRecipe,
} from './queries.js';
import { buildSearchDocument } from './searchIndex.js';
import { upsertSearchDocument } from './searchQueries.js';

/** Converts a row of the recipe queries to the API's recipe. */
export function describeRecipe(config, { photoId, ...recipe }) {
  return {
    ...recipe,
    source: recipe.ownerId ? 'user' : 'external',
    photoUrl: photoId ? `${config.PUBLIC_URL}/me/images/${photoId}` : recipe.photoUrl,
  };
}

function normalizeIngredient(ingredient, index) {
  if (typeof ingredient === 'string') return parseIngredientLine(ingredient);
  const { name, qty = null, maxQty = null, unit } = ingredient;
  if (maxQty !== null && (qty === null || maxQty <= qty)) {
    const requirement = `must be greater than qty (${qty})`;
    throw new InvalidValueError(`ingredients.${index}.maxQty`, requirement, maxQty);
  }
  return { name: name.trim(), qty, maxQty, unit: unit?.trim() || null };
}

function normalizeRecipe(recipe) {
  return {
    ...recipe,
    title: recipe.title.trim(),
    ingredients: recipe.ingredients.map(normalizeIngredient),
    steps: recipe.steps.map((step) => step.trim()),
    tips: recipe.tips?.trim() || null,
    tags: normalizeTags(recipe.tags),
  };
}

/** Makes other writers of the chain's recipes wait until `transaction` ends. */
export function lockPublishedRecipes(transaction) {
  return acquireLock(transaction, 'publishedRecipes');
}

/** Stores the search document of the chain's `recipe`. */
export function indexRecipe(transaction, recipe) {
  const document = buildSearchDocument({ ...recipe, source: 'external' });
  return upsertSearchDocument(transaction, { recipeId: recipe.id, document });
}

/** Creates or replaces the chain's recipe with `fields.externalId`. */
export function publishRecipe({ db, clock, config }, fields) {
  const content = { ...normalizeRecipe(fields), now: clock.now() };
  return db.runTransaction(async (transaction) => {
    await lockPublishedRecipes(transaction);
    const recipe = await upsertPublishedRecipe(transaction, content);
    await indexRecipe(transaction, recipe);
    return describeRecipe(config, recipe);
  });
}

/** Returns the deleted row, or undefined for an unknown `externalId`. */
export function withdrawRecipe({ db }, externalId) {
  return db.runTransaction(async (transaction) => {
    await lockPublishedRecipes(transaction);
    const recipe = await deletePublishedRecipe(transaction, externalId);
    if (recipe) await upsertSearchDocument(transaction, { recipeId: recipe.id, document: null });
    return recipe;
  });
}

/** Creates or replaces the recipe `fields.id` of `fields.userId`. */
export function savePersonalRecipe({ db, clock, config }, fields) {
  const content = { ...normalizeRecipe(fields), now: clock.now() };
  return db.runTransaction(async (transaction) => {
    await acquireLock(transaction, `recipes:${fields.userId}`);
    const recipe = await upsertPersonalRecipe(transaction, content);
    if (!recipe) throw new ApiError('RECIPE_NOT_FOUND', { id: fields.id });

    const limit = RECIPE_LIMITS.recipesPerUser;
    const recipeCount = await countPersonalRecipes(transaction, fields.userId);
    if (recipeCount > limit) throw new ApiError('RECIPE_LIMIT_REACHED', { limit });
    return describeRecipe(config, recipe);
  });
}
