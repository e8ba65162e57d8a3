import { getSlotEnd } from './slots.js';

/** Returns the status of `booking` at `now`. An unscanned booking is missed once its slot ends. */
export function getBookingStatus(booking, now) {
  const isOverdue = booking.status === 'booked' && now >= getSlotEnd(booking.start);
  return isOverdue ? 'missed' : booking.status;
}

export function canCancelBooking(booking, now) {
  return booking.status === 'booked' && now <= new Date(booking.start);
}

/** Returns true if the entrance admits the ticket of `booking` at `now`. */
export function isTicketValid(booking, now) {
  return getBookingStatus(booking, now) === 'booked' && now >= new Date(booking.start);
}
