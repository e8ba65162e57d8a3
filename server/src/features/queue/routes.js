import { defineCollection, defineObject, UUID } from '../../http/schemas.js';
import { createBooking, listBookings } from './bookingService.js';
import { cancelBooking } from './cancellationService.js';
import { BOOKING, SLOT } from './schemas.js';
import { listSlots } from './slotService.js';

const ID_PARAMS = defineObject({ id: UUID });

export function registerQueueRoutes(app, context) {
  app.get('/stores/:id/queue-slots', {
    schema: {
      summary: "List the entry slots for the rest of the store's today and tomorrow",
      params: ID_PARAMS,
      response: { 200: defineCollection(SLOT) },
    },
    handler: async (request) => ({ items: await listSlots(context, request.params.id) }),
  });

  app.post('/queue-bookings', {
    schema: {
      summary: 'Book an entry slot',
      body: defineObject({ id: UUID, slotId: UUID }),
      response: { 200: BOOKING, 201: BOOKING },
    },
    handler: async ({ body, userId }, reply) => {
      const { booking, isReplay } = await createBooking(context, { ...body, userId });
      return reply.code(isReplay ? 200 : 201).send(booking);
    },
  });

  app.get('/queue-bookings', {
    schema: {
      summary: "List the user's active and recent bookings",
      response: { 200: defineCollection(BOOKING) },
    },
    handler: async (request) => ({ items: await listBookings(context, request.userId) }),
  });

  app.post('/queue-bookings/:id/cancel', {
    schema: {
      summary: 'Cancel a booking, up to the start of its slot',
      params: ID_PARAMS,
      response: { 200: BOOKING },
    },
    handler: ({ params, userId }) => cancelBooking(context, { bookingId: params.id, userId }),
  });
}
