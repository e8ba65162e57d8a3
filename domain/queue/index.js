export * from './bookings.js';
export * from './slots.js';
