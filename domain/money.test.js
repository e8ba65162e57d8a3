import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { sumAmounts, toDecimalString, toMinorUnits } from './money.js';

test('toMinorUnits pads a single fraction digit', () => {
  assert.equal(toMinorUnits('12.3'), 1230);
});

test('toMinorUnits rejects a third fraction digit', () => {
  assert.throws(() => toMinorUnits('1.005'), /received 1.005/);
});

test('toDecimalString keeps the sign of an amount above -1', () => {
  assert.equal(toDecimalString(-5), '-0.05');
});

test('toMinorUnits is the inverse of toDecimalString', () => {
  const property = fc.property(fc.integer(), (minorUnits) => {
    assert.equal(toMinorUnits(toDecimalString(minorUnits)), minorUnits);
  });

  fc.assert(property, { seed: 1 });
});

test('sumAmounts adds without floating-point error', () => {
  assert.equal(sumAmounts(['0.1', '0.2', '-0.30']), '0.00');
});
