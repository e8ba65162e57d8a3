import assert from 'node:assert/strict';
import { test } from 'node:test';
import { canCancelBooking, getBookingStatus, isTicketValid } from './bookings.js';

for (const [applyRule, status, time, expected] of [
  [getBookingStatus, 'booked', '12:14:59', 'booked'],
  [getBookingStatus, 'booked', '12:15:00', 'missed'],
  [getBookingStatus, 'used', '12:15:00', 'used'],
  [canCancelBooking, 'booked', '12:00:00', true],
  [canCancelBooking, 'booked', '12:00:01', false],
  [canCancelBooking, 'used', '12:00:00', false],
  [isTicketValid, 'booked', '11:59:59', false],
  [isTicketValid, 'booked', '12:00:00', true],
  [isTicketValid, 'booked', '12:15:00', false],
  [isTicketValid, 'cancelled', '12:05:00', false],
]) {
  test(`${applyRule.name} returns ${expected} at ${time} for a ${status} 12:00 booking`, () => {
    const booking = { status, start: '2027-01-11T12:00:00Z' };

    assert.equal(applyRule(booking, new Date(`2027-01-11T${time}Z`)), expected);
  });
}
