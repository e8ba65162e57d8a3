import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  computeEarnedPoints,
  computeRefundedPoints,
  countMissingPoints,
  findNextReward,
  groupDigits,
  isValidCardNumber,
  isValidPin,
} from './index.js';

test('rounds earned points down', () => {
  assert.equal(computeEarnedPoints('42.99', 1), 42);
});

test('applies a fractional rate without floating-point error', () => {
  assert.equal(computeEarnedPoints('100.00', 0.29), 29);
});

test('earns exact points for the largest amount and rate', () => {
  assert.equal(computeEarnedPoints('99999999.99', 1000), 99_999_999_990);
});

test("rounds refunded points in the shopper's favour", () => {
  assert.equal(computeRefundedPoints({ points: 10, amount: '10.00' }, '1.99'), 1);
});

test('reverses all points for a full refund', () => {
  assert.equal(computeRefundedPoints({ points: 250, amount: '10.99' }, '10.99'), 250);
});

test('reverses the bonus points of a refunded purchase with an amount of zero', () => {
  assert.equal(computeRefundedPoints({ points: 50, amount: '0.00' }, '0.00'), 50);
});

test('counts a negative balance towards the missing points', () => {
  assert.equal(countMissingPoints({ pointsCost: 500 }, -20), 520);
});

test('finds the cheapest reward above the balance', () => {
  const rewards = [{ pointsCost: 900 }, { pointsCost: 400 }, { pointsCost: 500 }];

  assert.deepEqual(findNextReward(rewards, 400), { pointsCost: 500 });
});

test('groups digits in fours', () => {
  assert.equal(groupDigits('2990004817266'), '2990 0048 1726 6');
});

test('accepts a card number with spaces and hyphens', () => {
  assert.equal(isValidCardNumber('2990 0048-1726 6'), true);
});

test('rejects a card number of 12 digits', () => {
  assert.equal(isValidCardNumber('299000481726'), false);
});

test('rejects a PIN of three digits', () => {
  assert.equal(isValidPin('123'), false);
});
