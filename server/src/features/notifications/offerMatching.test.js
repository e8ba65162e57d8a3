import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createOfferMatcher } from './offerMatching.js';

const matchOffers = createOfferMatcher([
  { id: 'tofu', label: 'Tofu', tags: ['vegan'] },
  { id: 'salami', label: 'Salami', tags: ['italian', 'meat'] },
  { id: 'pesto', label: 'Pesto', tags: ['italian'] },
]);

for (const [title, tastePrefs, expectedIds] of [
  ['matches a vegan promotion for a vegetarian', ['vegetarian'], ['tofu']],
  ['matches meat by another tag', ['italian'], ['salami', 'pesto']],
  ['does not match meat for a vegetarian', ['vegetarian', 'italian'], ['tofu', 'pesto']],
]) {
  test(title, () => {
    const { promotions } = matchOffers({ tastePrefs, openItems: [], sentPromotionIds: [] });

    assert.deepEqual(
      promotions.map(({ id }) => id),
      expectedIds,
    );
  });
}
