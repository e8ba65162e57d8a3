import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCalendarDays, getStoreDateTime, getStoreInstant } from './storeTime.js';
import { buildRomeStore } from './testing.js';

const ROME_STORE = buildRomeStore();

test('getStoreDateTime returns the next date after local midnight', () => {
  const dateTime = getStoreDateTime(ROME_STORE, new Date('2027-01-11T23:30:00Z'));

  assert.deepEqual(dateTime, { date: '2027-01-12', time: '00:30' });
});

test('getStoreDateTime applies an offset from the instant of its transition', () => {
  const dateTime = getStoreDateTime(ROME_STORE, new Date('2027-03-28T01:00:00Z'));

  assert.equal(dateTime.time, '03:00');
});

for (const [behaviour, date, time, expected] of [
  ['treats 24:00 as the next midnight', '2027-01-11', '24:00', '2027-01-11T23:00Z'],
  ['moves a skipped time forward', '2027-03-28', '02:30', '2027-03-28T01:30Z'],
  ['returns the later of a repeated time', '2027-10-31', '02:30', '2027-10-31T01:30Z'],
]) {
  test(`getStoreInstant ${behaviour}`, () => {
    assert.deepEqual(getStoreInstant(ROME_STORE, { date, time }), new Date(expected));
  });
}

test('addCalendarDays crosses the end of a month', () => {
  assert.equal(addCalendarDays('2027-02-28', 1), '2027-03-01');
});
