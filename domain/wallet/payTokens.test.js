import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getPayTokenRemainingSeconds } from './payTokens.js';

const START = { wallMs: 0, monotonicMs: 0 };

const CASES = [
  ['has 120 seconds at the start', START, 120],
  ['has 1 second just before the end', { wallMs: 119_999, monotonicMs: 119_999 }, 1],
  ['has 0 seconds after 120 seconds', { wallMs: 120_000, monotonicMs: 120_000 }, 0],
  ['counts time while the monotonic clock is stopped', { wallMs: 500_000, monotonicMs: 5000 }, 0],
  ['counts time when the wall clock is set back', { wallMs: -3_600_000, monotonicMs: 30_000 }, 90],
  ['never exceeds 120 seconds', { wallMs: -2000, monotonicMs: -2000 }, 120],
];

for (const [title, current, expectedSeconds] of CASES) {
  test(`a pay token ${title}`, () => {
    assert.equal(getPayTokenRemainingSeconds(START, current), expectedSeconds);
  });
}
