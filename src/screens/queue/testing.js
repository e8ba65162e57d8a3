/** It starts 15 minutes after the tests' initial time. */
export const SLOT = {
  id: 'slot-1',
  storeId: 'store-1',
  start: '2027-01-11T10:15:00.000Z',
  date: '2027-01-11',
  time: '10:15',
  capacity: 10,
  booked: 8,
};

export const BOOKING = {
  id: 'booking-1',
  slotId: SLOT.id,
  storeId: SLOT.storeId,
  storeName: 'Bilberry Riverside',
  storeAddress: '14 Quay Street',
  start: SLOT.start,
  date: SLOT.date,
  time: SLOT.time,
  status: 'booked',
  cancellationReason: null,
  ticketToken: 'ticket_1',
};
