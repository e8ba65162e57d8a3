export const ORDERING_ERRORS = {
  ORDERING_NOT_CONFIGURED: { statusCode: 404, message: 'Online shopping is not available.' },
  ORDERING_TOKEN_INVALID: {
    statusCode: 404,
    message: 'token is unknown, expired or already used.',
  },
  ORDER_USER_NOT_FOUND: {
    statusCode: 404,
    message: ({ userId }) => `userId ${userId} is unknown, or its account was deleted.`,
  },
};
