export const STORE_ERRORS = {
  STORE_NOT_FOUND: {
    statusCode: 404,
    // Only API keys address a store by its code.
    message: ({ storeCode } = {}) =>
      storeCode
        ? `storeCode must be the code of a store, received ${storeCode}`
        : 'We could not find that store.',
  },
};
