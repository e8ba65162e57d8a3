import { EMPTY_INGREDIENT, splitIngredientRows, validateIngredientName } from './draft';

const SALT_ROW = { quantity: '1', unit: 'tsp', name: 'salt' };

test('keeps the typed amount when the name ends with a line break', () => {
  expect(splitIngredientRows('salt\n', SALT_ROW)).toEqual([SALT_ROW]);
});

test('requires one ingredient', () => {
  expect(validateIngredientName([EMPTY_INGREDIENT], 0)).toBe('Add at least one ingredient.');
});

test('accepts an empty row beside a filled one', () => {
  expect(validateIngredientName([EMPTY_INGREDIENT, SALT_ROW], 0)).toBe(true);
});

test('rejects the 41st ingredient', () => {
  expect(validateIngredientName(Array(41).fill(SALT_ROW), 40)).toBe(
    'A recipe can have up to 40 ingredients.',
  );
});
