import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getStoreDateTime } from '../stores/storeTime.js';
import { buildDailyHours, buildRomeStore } from '../stores/testing.js';
import { getRemainingCapacity, isOpenForSlot, listSlotStarts } from './slots.js';

/** Returns each slot as 'DD HH:mm' on the store's wall clock. */
function listSlotLabels(instant, storeFields) {
  const store = buildRomeStore(storeFields);
  return listSlotStarts(store, new Date(instant))
    .map((start) => getStoreDateTime(store, start))
    .map(({ date, time }) => `${date.slice(8)} ${time}`);
}

test("lists the quarter hours of today's and tomorrow's opening hours", () => {
  const openingHours = buildDailyHours('09:00', '09:30');

  const labels = listSlotLabels('2027-01-11T00:30+01:00', { openingHours });

  assert.deepEqual(labels, ['11 09:00', '11 09:15', '12 09:00', '12 09:15']);
});

test('omits a slot from the instant it starts', () => {
  assert.equal(listSlotLabels('2027-01-11T11:00+01:00')[0], '11 11:15');
});

test('omits a slot for which the store is only partly open', () => {
  const openingHours = [{ weekday: 1, opens: '09:10', closes: '09:40' }];

  assert.deepEqual(listSlotLabels('2027-01-11T06:00+01:00', { openingHours }), ['11 09:15']);
});

test('follows special days', () => {
  const specialDays = [
    { date: '2027-01-11', closed: true },
    { date: '2027-01-12', opens: '10:00', closes: '10:15' },
  ];

  assert.deepEqual(listSlotLabels('2027-01-11T06:00+01:00', { specialDays }), ['12 10:00']);
});

test('lists overnight hours by the calendar date of each slot', () => {
  const openingHours = buildDailyHours('23:45', '00:30');

  const labels = listSlotLabels('2027-01-11T00:05+01:00', { openingHours });

  assert.deepEqual(labels, ['11 00:15', '11 23:45', '12 00:00', '12 00:15', '12 23:45']);
});

test('lists 92 slots for the 23-hour day on which summer time starts', () => {
  const openingHours = buildDailyHours('00:00', '24:00');

  assert.equal(listSlotLabels('2027-03-27T23:50+01:00', { openingHours }).length, 92);
});

test('isOpenForSlot accepts the slot that ends at closing time', () => {
  assert.equal(isOpenForSlot(buildRomeStore(), new Date('2027-01-11T19:45+01:00')), true);
});

test('isOpenForSlot rejects the slot that starts at closing time', () => {
  assert.equal(isOpenForSlot(buildRomeStore(), new Date('2027-01-11T20:00+01:00')), false);
});

test('getRemainingCapacity is 0 when booked exceeds capacity', () => {
  assert.equal(getRemainingCapacity({ capacity: 2, booked: 5 }), 0);
});
