export const QUEUE_ERRORS = {
  QUEUE_INACTIVE: { statusCode: 409, message: 'This store does not need a booking right now.' },
  SLOT_NOT_FOUND: { statusCode: 404, message: 'We could not find that time. Choose another.' },
  SLOT_UNAVAILABLE: {
    statusCode: 409,
    message: 'That time is no longer available. Choose another.',
  },
  SLOT_FULL: { statusCode: 409, message: 'That time is full. Choose another.' },
  BOOKING_EXISTS: {
    statusCode: 409,
    message: 'You already have a booking at this store that day. Cancel it to choose another time.',
  },
  BOOKING_NOT_FOUND: { statusCode: 404, message: 'We could not find that booking.' },
  BOOKING_NOT_CANCELLABLE: {
    statusCode: 409,
    message: 'A booking cannot be cancelled once its time has started.',
  },
  TICKET_NOT_FOUND: { statusCode: 404, message: 'No booking has this ticketToken.' },
  TICKET_WRONG_STORE: {
    statusCode: 409,
    message: ({ ticketStoreCode }) => `The ticket is for storeCode ${ticketStoreCode}.`,
  },
  TICKET_EARLY: {
    statusCode: 409,
    message: ({ date, time }) => `The ticket is not valid until ${time} on ${date}.`,
  },
  TICKET_USED: { statusCode: 409, message: 'The ticket was already admitted with another scanId.' },
  TICKET_MISSED: {
    statusCode: 409,
    message: ({ date, time }) => `The ticket's slot, ${time} on ${date}, has ended.`,
  },
  TICKET_CANCELLED: { statusCode: 409, message: "The ticket's booking was cancelled." },
};
