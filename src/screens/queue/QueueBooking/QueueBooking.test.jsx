import { screen } from '@testing-library/react-native';
import { failWithNetworkError, failWithStatus, pressButton, renderApp } from '../../../testing';
import { RIVERSIDE } from '../../stores/testing';
import { BOOKING, SLOT } from '../testing';

const SLOTS_ROUTE = 'GET /stores/store-1/queue-slots';

function renderQueueBooking(routes) {
  return renderApp({
    path: '/stores/store-1/queue',
    routes: {
      'GET /stores/store-1': { ...RIVERSIDE, queueActive: true },
      [SLOTS_ROUTE]: { items: [SLOT] },
      'POST /queue-bookings': BOOKING,
      ...routes,
    },
  });
}

async function bookSlot() {
  await pressButton('10:15, 2 left', 'radio');
  await pressButton('Book Mon 11 Jan at 10:15');
}

test('stores the new ticket for offline use even if no later request completes', async () => {
  const { restartApp } = await renderQueueBooking();
  await bookSlot();

  await restartApp({ isOnline: false, initialUrl: 'bilberry://bookings' });

  expect(screen.getByLabelText('Entry ticket QR code')).toBeVisible();
});

test('retries a booking with the same id', async () => {
  const { server } = await renderQueueBooking({ 'POST /queue-bookings': failWithNetworkError() });
  await bookSlot();

  await pressButton('Retry');

  const [firstRequest, secondRequest] = server.getRequests('POST /queue-bookings');
  expect(secondRequest.data).toEqual({ id: firstRequest.data.id, slotId: 'slot-1' });
});

test('disables a slot that the server refuses as full', async () => {
  const { server } = await renderQueueBooking();
  server.setRoutes({
    'POST /queue-bookings': failWithStatus(409, { code: 'SLOT_FULL' }),
    [SLOTS_ROUTE]: { items: [{ ...SLOT, booked: 10 }] },
  });

  await bookSlot();

  expect(await screen.findByRole('radio', { name: '10:15, Full' })).toBeDisabled();
});

test('opens on tomorrow when today has no slots left', async () => {
  await renderQueueBooking({ [SLOTS_ROUTE]: { items: [{ ...SLOT, date: '2027-01-12' }] } });

  expect(await screen.findByRole('tab', { name: 'Tomorrow' })).toBeSelected();
});

test("mentions the day's existing booking", async () => {
  await renderQueueBooking({ 'GET /queue-bookings': { items: [BOOKING] } });

  expect(await screen.findByText("You're booked for Mon 11 Jan at 10:15.")).toBeVisible();
});

test('says that no booking is needed once the queue is off', async () => {
  await renderQueueBooking({ [SLOTS_ROUTE]: failWithStatus(409, { code: 'QUEUE_INACTIVE' }) });

  expect(await screen.findByText('No booking needed')).toBeVisible();
});

test('says that booking needs a connection', async () => {
  await renderQueueBooking({ [SLOTS_ROUTE]: failWithNetworkError() });

  expect(await screen.findByText('Booking needs a connection')).toBeVisible();
});
