// Stored search data depends on this file. After a change, run `npm run db:rebuild-search`.
import { listFoodNames, splitFoods } from './foodTerms.js';

/** Recipes with at least this score are highlighted. */
export const GOOD_MATCH_SCORE = 0.5;

/*
 * An available ingredient satisfies a recipe's ingredient if they share a key:
 * - `kind:` if the recipe asks for a kind of what is available (pecorino, given cheese);
 * - `any:` if what is available is a kind of what the recipe asks for (cheese, given pecorino).
 */

function listKeys(text, { fullNamePrefix, foodNamePrefix }) {
  const keys = splitFoods(text)
    .filter((terms) => terms.length > 0)
    .flatMap((terms) => [
      fullNamePrefix + terms.join(' '),
      ...listFoodNames(terms).map((name) => foodNamePrefix + name),
    ]);
  return [...new Set(keys)];
}

/** Returns the keys that satisfy the recipe ingredient called `name`. */
export function listIngredientKeys(name) {
  return listKeys(name, { fullNamePrefix: 'any:', foodNamePrefix: 'kind:' });
}

/** Returns the Set of keys that the names in `availableIngredients` provide. */
export function collectAvailableKeys(availableIngredients) {
  const prefixes = { fullNamePrefix: 'kind:', foodNamePrefix: 'any:' };
  return new Set(availableIngredients.flatMap((name) => listKeys(name, prefixes)));
}

/** Returns `isAvailable(name)`, which is true if `availableIngredients` satisfy that ingredient. */
export function createIngredientMatcher(availableIngredients) {
  const availableKeys = collectAvailableKeys(availableIngredients);
  return (name) => listIngredientKeys(name).some((key) => availableKeys.has(key));
}

/**
 * Returns `findProducts(text)`, which returns the `products` that are what the free `text` asks
 * for: "butter" finds "Irish butter 250 g", but neither "Peanut butter" nor "Butter croissants".
 */
export function createProductFinder(products, getName) {
  const entries = products.map((product) => {
    const foods = splitFoods(getName(product).replace(/\s(?:and|&)\s/gi, ' '));
    return { product, terms: foods.flat(), names: foods.flatMap(listFoodNames) };
  });

  function isMatch({ terms, names }, queryTerms) {
    return (
      names.includes(queryTerms.at(-1)) &&
      queryTerms.every((term) => names.includes(term) || terms.includes(term))
    );
  }

  return function findProducts(text) {
    const foods = splitFoods(text);
    return entries
      .filter((entry) => foods.some((queryTerms) => isMatch(entry, queryTerms)))
      .map((entry) => entry.product);
  };
}
