import assert from 'node:assert/strict';
import { test } from 'node:test';
import { chooseDefaultCard, isCardExpired } from './cards.js';

const NOW = new Date('2027-01-11T10:00:00Z');
const VALID = { expMonth: 6, expYear: 2030 };
const EXPIRED = { expMonth: 12, expYear: 2026 };

test('a card is valid in the last millisecond of its expiry month', () => {
  const card = { expMonth: 2, expYear: 2028 };

  assert.equal(isCardExpired(card, new Date('2028-02-29T23:59:59.999Z')), false);
});

test('a card that expires in December is expired on 1 January', () => {
  assert.equal(isCardExpired(EXPIRED, new Date('2027-01-01T00:00:00Z')), true);
});

test('chooses the newest unexpired card as the default', () => {
  const cards = [
    { id: 'oldest', ...VALID },
    { id: 'newer', ...VALID },
    { id: 'newest', ...EXPIRED },
  ];

  assert.equal(chooseDefaultCard(cards, NOW).id, 'newer');
});

test('chooses an expired card when there is no other', () => {
  assert.equal(chooseDefaultCard([{ id: 'only', ...EXPIRED }], NOW).id, 'only');
});
