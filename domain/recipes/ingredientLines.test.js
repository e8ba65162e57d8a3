import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { getShoppingName, parseIngredientLine, parseQuantity } from './ingredientLines.js';

const QUANTITIES = { '1/2': 0.5, '½': 0.5, '0,5': 0.5, '1 1/2': 1.5, '2-1/2': 2.5, '1,000': 1000 };

for (const [text, qty] of Object.entries(QUANTITIES)) {
  test(`parses the quantity "${text}"`, () => {
    assert.deepEqual(parseQuantity(text), { qty, maxQty: null });
  });
}

for (const text of ['1/0', '0', '-1', 'some', '1e3', '2 3', '3-2', '100001', '']) {
  test(`rejects the quantity "${text}"`, () => {
    assert.equal(parseQuantity(text), null);
  });
}

const LINES = {
  '400g spaghetti': { name: 'spaghetti', qty: 400, maxQty: null, unit: 'g' },
  '- 2 large eggs': { name: 'large eggs', qty: 2, maxQty: null, unit: null },
  '0,5 l milk': { name: 'milk', qty: 0.5, maxQty: null, unit: 'l' },
  '2-3 cloves of garlic': { name: 'garlic', qty: 2, maxQty: 3, unit: 'cloves' },
  'Fresh noodles, 150g': { name: 'Fresh noodles', qty: 150, maxQty: null, unit: 'g' },
  '(optional) 20cl beer': { name: 'beer (optional)', qty: 20, maxQty: null, unit: 'cl' },
  '**2 tsp** [garam masala](/masala)': { name: 'garam masala', qty: 2, maxQty: null, unit: 'tsp' },
  '2% milk': { name: '2% milk', qty: null, maxQty: null, unit: null },
  'Flour type 550': { name: 'Flour type 550', qty: null, maxQty: null, unit: null },
  'Pinch of salt': { name: 'Pinch of salt', qty: null, maxQty: null, unit: null },
};

for (const [line, expected] of Object.entries(LINES)) {
  test(`parses the line "${line}"`, () => {
    assert.deepEqual(parseIngredientLine(line), expected);
  });
}

test('gives every line that is not blank a name', () => {
  const lines = fc
    .string({ unit: fc.constantFrom(...'012½/,.-~* gx(') })
    .filter((line) => line.trim() !== '');

  fc.assert(
    fc.property(lines, (line) => parseIngredientLine(line).name.trim() !== ''),
    { seed: 1, numRuns: 1000 },
  );
});

test('leaves preparation out of the shopping name', () => {
  assert.equal(getShoppingName('red onions, sliced (optional)'), 'Red onions');
});

test('leaves a second measure out of the shopping name', () => {
  assert.equal(getShoppingName('/ ½ cups butter'), 'Butter');
});

test('skips a leading descriptor in the shopping name', () => {
  assert.equal(getShoppingName('boneless, skinless chicken thighs'), 'Skinless chicken thighs');
});
