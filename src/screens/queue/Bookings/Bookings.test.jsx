import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../../../testing';
import { BOOKING } from '../testing';

const TOMORROW_BOOKING = {
  ...BOOKING,
  id: 'booking-2',
  start: '2027-01-12T16:00:00.000Z',
  date: '2027-01-12',
  time: '16:00',
};

function renderBookings(items) {
  return renderApp({ path: '/bookings', routes: { 'GET /queue-bookings': { items } } });
}

test('shows the earliest ticket first', async () => {
  await renderBookings([TOMORROW_BOOKING, BOOKING]);

  expect(await screen.findByText('10:15 – 10:30')).toBeVisible();
});

test('shows a later ticket when its row is pressed', async () => {
  await renderBookings([TOMORROW_BOOKING, BOOKING]);

  await pressButton(/Tue 12 Jan at 16:00/);

  expect(await screen.findByText('16:00 – 16:15')).toBeVisible();
});

test('raises the brightness while a ticket is shown', async () => {
  const { device } = await renderBookings([BOOKING]);
  await screen.findByLabelText('Entry ticket QR code');

  expect(device.state.brightnessRequestCount).toBe(1);
});

test('removes the ticket after a confirmed cancellation', async () => {
  const cancelledBooking = { ...BOOKING, status: 'cancelled', cancellationReason: 'user' };
  const { server } = await renderBookings([BOOKING]);
  server.setRoutes({
    'POST /queue-bookings/booking-1/cancel': cancelledBooking,
    'GET /queue-bookings': { items: [cancelledBooking] },
  });

  await pressButton('Cancel booking');
  await pressButton('Yes, cancel');

  expect(await screen.findByText('No upcoming bookings')).toBeVisible();
});

test('offers no cancellation once the slot has started', async () => {
  jest.setSystemTime(new Date('2027-01-11T10:16Z'));

  await renderBookings([BOOKING]);

  await screen.findByText('Go in now');
  expect(screen.queryByText('Cancel booking')).toBeNull();
});

test("keeps the QR code of an active booking when the phone's clock is ahead", async () => {
  jest.setSystemTime(new Date('2027-01-11T12:00Z'));

  await renderBookings([BOOKING]);

  expect(await screen.findByLabelText('Entry ticket QR code')).toBeVisible();
});

test('confirms the admission when the socket reports the scan', async () => {
  const { server, emitSocketEvent } = await renderBookings([BOOKING]);
  server.setRoutes({ 'GET /queue-bookings': { items: [{ ...BOOKING, status: 'used' }] } });

  await emitSocketEvent('bookings:changed');

  expect(await screen.findByText("You're in. Enjoy your shop.")).toBeVisible();
});

test('gives the reason when the store cancelled a booking', async () => {
  await renderBookings([{ ...BOOKING, status: 'cancelled', cancellationReason: 'storeClosed' }]);

  expect(await screen.findByText(/the store is closed then/)).toBeVisible();
});
