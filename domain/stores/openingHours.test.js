import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getOpeningStatus, listSpecialDayHours } from './openingHours.js';
import { buildDailyHours, buildRomeStore } from './testing.js';

// The phone's time zone differs from the store's in every test. 2027-01-11 is a Monday.
process.env.TZ = 'Europe/London';

const MONDAY_NIGHT_HOURS = [{ weekday: 1, opens: '19:00', closes: '02:00' }];

function getStatusAt(instant, storeFields) {
  return getOpeningStatus(buildRomeStore(storeFields), new Date(instant));
}

test('is closed between two intervals, until the second opens', () => {
  const openingHours = [...buildDailyHours('16:30', '20:00'), ...buildDailyHours('09:00', '14:00')];

  assert.deepEqual(getStatusAt('2027-01-11T15:00+01:00', { openingHours }), {
    isOpen: false,
    isSpecialDay: false,
    isClosedAllDay: false,
    opensAt: new Date('2027-01-11T16:30+01:00'),
  });
});

test('is open from the opening minute', () => {
  assert.deepEqual(getStatusAt('2027-01-11T08:00+01:00'), {
    isOpen: true,
    isSpecialDay: false,
    closesAt: new Date('2027-01-11T20:00+01:00'),
  });
});

test("is open after midnight during the previous day's interval", () => {
  const status = getStatusAt('2027-01-12T01:00+01:00', { openingHours: MONDAY_NIGHT_HOURS });

  assert.equal(status.isOpen, true);
});

test('is closed from the closing minute of an overnight interval', () => {
  const status = getStatusAt('2027-01-12T02:00+01:00', { openingHours: MONDAY_NIGHT_HOURS });

  assert.equal(status.isOpen, false);
});

for (const instant of ['2027-01-11T23:00Z', '2027-03-28T01:00Z', '2027-10-31T00:30Z']) {
  test(`has no closesAt at ${instant} when open 00:00-24:00 every day`, () => {
    const status = getStatusAt(instant, { openingHours: buildDailyHours('00:00', '24:00') });

    assert.deepEqual(status, { isOpen: true, isSpecialDay: false, closesAt: null });
  });
}

test("uses the store's time zone rather than the phone's", () => {
  assert.equal(getStatusAt('2027-01-11T19:30Z').isOpen, false);
});

test('is closed at 06:30Z on the day before summer time', () => {
  assert.equal(getStatusAt('2027-03-27T06:30Z').isOpen, false);
});

test('is open at 06:30Z on the first day of summer time', () => {
  assert.equal(getStatusAt('2027-03-28T06:30Z').isOpen, true);
});

test('joins intervals that meet at midnight', () => {
  const openingHours = [
    { weekday: 1, opens: '08:00', closes: '24:00' },
    { weekday: 2, opens: '00:00', closes: '03:00' },
  ];

  const status = getStatusAt('2027-01-11T23:00+01:00', { openingHours });

  assert.deepEqual(status.closesAt, new Date('2027-01-12T03:00+01:00'));
});

test('a closed special day overrides the usual hours', () => {
  const specialDays = [{ date: '2027-01-11', closed: true }];

  assert.deepEqual(getStatusAt('2027-01-11T12:00+01:00', { specialDays }), {
    isOpen: false,
    isSpecialDay: true,
    isClosedAllDay: true,
    opensAt: new Date('2027-01-12T08:00+01:00'),
  });
});

test('special hours open a store on a weekday without usual hours', () => {
  const specialDays = [{ date: '2027-01-11', opens: '10:00', closes: '14:00', closed: false }];

  const status = getStatusAt('2027-01-11T12:00+01:00', { openingHours: [], specialDays });

  assert.deepEqual(status.closesAt, new Date('2027-01-11T14:00+01:00'));
});

test("a closed special day keeps the end of the previous day's interval", () => {
  const status = getStatusAt('2027-01-12T01:00+01:00', {
    openingHours: MONDAY_NIGHT_HOURS,
    specialDays: [{ date: '2027-01-12', closed: true }],
  });

  assert.equal(status.isOpen, true);
});

test('a 24-hour store closes at the midnight before a closed special day', () => {
  const status = getStatusAt('2027-01-11T12:00+01:00', {
    openingHours: buildDailyHours('00:00', '24:00'),
    specialDays: [{ date: '2027-01-12', closed: true }],
  });

  assert.deepEqual(status.closesAt, new Date('2027-01-12T00:00+01:00'));
});

test('has no opensAt for a store without hours', () => {
  assert.equal(getStatusAt('2027-01-11T12:00Z', { openingHours: [] }).opensAt, null);
});

test('listSpecialDayHours groups the entries from firstDate on by date', () => {
  const specialDays = [
    { date: '2027-12-24', opens: '15:00', closes: '17:00' },
    { date: '2027-12-24', opens: '08:00', closes: '12:00' },
    { date: '2027-03-17', closed: true },
    { date: '2027-01-01', closed: true },
  ];

  const days = listSpecialDayHours(buildRomeStore({ specialDays }), '2027-03-17');

  assert.deepEqual(
    days.map(({ date, intervals }) => [date, intervals.map(({ opens }) => opens)]),
    [
      ['2027-03-17', []],
      ['2027-12-24', ['08:00', '15:00']],
    ],
  );
});
