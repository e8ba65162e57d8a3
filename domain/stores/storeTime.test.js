import assert from 'node:assert/strict';
import { test } from 'node:test';
import { addCalendarDays, getStoreDateTime } from './storeTime.js';

const ROME_STORE = {
  utcOffsets: [
    { from: '2027-01-01T00:00:00Z', offsetMinutes: 60 },
    { from: '2027-03-28T01:00:00Z', offsetMinutes: 120 },
  ],
};

test('getStoreDateTime returns the next date after local midnight', () => {
  const dateTime = getStoreDateTime(ROME_STORE, new Date('2027-01-11T23:30:00Z'));

  assert.deepEqual(dateTime, { date: '2027-01-12', time: '00:30' });
});

test('getStoreDateTime applies an offset from the instant of its transition', () => {
  const dateTime = getStoreDateTime(ROME_STORE, new Date('2027-03-28T01:00:00Z'));

  assert.equal(dateTime.time, '03:00');
});

test('addCalendarDays crosses the end of a month', () => {
  assert.equal(addCalendarDays('2027-02-28', 1), '2027-03-01');
});
