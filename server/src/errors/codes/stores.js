export const STORE_ERRORS = {
  STORE_NOT_FOUND: { statusCode: 404, message: 'We could not find that store.' },
};
