export const NOTIFICATION_ERRORS = {
  NOTIFICATION_NOT_FOUND: { statusCode: 404, message: 'That notification is no longer here.' },
  ANNOUNCEMENT_NOT_FOUND: {
    statusCode: 404,
    message: ({ id }) => `No announcement has id ${id}.`,
  },
};
