import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createIngredientMatcher, createProductFinder } from './matching.js';
import { findPurchasedIngredients, suggestIngredients } from './suggestions.js';

const MATCHING_PAIRS = [
  ['egg', '2 large eggs'],
  ['tomatoes', 'tomato'],
  ['jalapeno', 'Jalapeños'],
  ['pasta', 'spaghetti'],
  ['cheese', 'grated Pecorino Romano'],
  ['cheddar', 'cheese, grated'],
  ['cherry tomatoes', 'ripe tomatoes'],
  ['chicken', 'bone-in, skin-on chicken thighs'],
  ['peanut butter', 'smooth peanut butter'],
  ['chicken stock', 'chicken or beef broth'],
  ['butter', 'olive oil or butter'],
  ['oil', 'extra virgin olive oil'],
  ['aubergine', 'eggplant'],
  ['lemons', 'lemon juice'],
  ['peppers', 'red bell pepper'],
  ['cloves', 'whole cloves'],
];

const MISMATCHING_PAIRS = [
  ['egg', 'eggplant'],
  ['egg', 'egg noodles'],
  ['ham', 'graham crackers'],
  ['butter', 'peanut butter'],
  ['peanut butter', 'butter'],
  ['chicken', 'chicken stock'],
  ['chicken stock', 'chicken'],
  ['chicken', 'chicken or beef broth'],
  ['chicken', 'oil for frying the chicken'],
  ['tomatoes', 'tomato paste'],
  ['cheddar', 'parmesan cheese'],
  ['red onion', 'red or white wine'],
  ['peppers', 'salt and pepper'],
  ['cloves', 'garlic cloves'],
  ['?', '!'],
];

for (const [availableName, ingredientName] of MATCHING_PAIRS) {
  test(`"${availableName}" matches "${ingredientName}"`, () => {
    assert.equal(createIngredientMatcher([availableName])(ingredientName), true);
  });
}

for (const [availableName, ingredientName] of MISMATCHING_PAIRS) {
  test(`"${availableName}" does not match "${ingredientName}"`, () => {
    assert.equal(createIngredientMatcher([availableName])(ingredientName), false);
  });
}

function findProducts(text, productNames) {
  return createProductFinder(productNames, (name) => name)(text);
}

test('finds the product itself, not products made with it', () => {
  const productNames = ['Irish butter 250 g', 'Peanut butter 340 g', 'Butter croissants'];

  assert.deepEqual(findProducts('butter', productNames), ['Irish butter 250 g']);
});

test('does not find a product by its flavour', () => {
  assert.deepEqual(findProducts('cheese', ['Cheese & onion crisps']), []);
});

test('requires every word of the text in the product name', () => {
  assert.deepEqual(findProducts('red onions', ['Onions 1 kg', 'Red salad onions']), [
    'Red salad onions',
  ]);
});

test('reduces purchased products to ingredients', () => {
  const productNames = ['Free-range eggs 6 pack', 'Spaghetti 500 g', 'Washing-up liquid'];

  assert.deepEqual(findPurchasedIngredients(productNames), ['Eggs', 'Pasta']);
});

test('suggests ingredients by word prefix', () => {
  assert.deepEqual(suggestIngredients('pot'), ['Potatoes', 'Sweet potatoes']);
});
