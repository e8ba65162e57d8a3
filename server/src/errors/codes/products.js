export const PRODUCT_ERRORS = {
  PRODUCT_NOT_FOUND: { statusCode: 404, message: 'We could not find that product.' },
};
