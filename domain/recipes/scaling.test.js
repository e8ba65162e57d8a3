import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseIngredientLine } from './ingredientLines.js';
import { formatIngredientAmount, scaleIngredient } from './scaling.js';

const CASES = [
  ['400 g tomatoes', 6 / 4, '600 g tomatoes'],
  ['400 g tomatoes', 1 / 3, '133 g tomatoes'],
  ['1 kg potatoes', 3 / 2, '1.5 kg potatoes'],
  ['1 tsp salt', 3 / 2, '1½ tsp salt'],
  ['1/3 cup milk', 3, '1 cup milk'],
  ['2-3 eggs', 2, '4–6 eggs'],
  ['22.5 g yeast', 1, '22.5 g yeast'],
  ['1 lb (500g) spaghetti', 2, '2 lb (1000 g) spaghetti'],
  ['2 cans (400 g) beans', 2, '4 cans (400 g) beans'],
  ['salt', 2, 'salt'],
];

for (const [line, factor, expected] of CASES) {
  test(`scales "${line}" to "${expected}"`, () => {
    const ingredient = scaleIngredient(parseIngredientLine(line), factor);

    assert.equal(`${formatIngredientAmount(ingredient)} ${ingredient.name}`.trim(), expected);
  });
}
