export const OFFER_ERRORS = {
  FLYER_NOT_FOUND: { statusCode: 404, message: 'That flyer is not available at the moment.' },
  PROMOTION_NOT_FOUND: {
    statusCode: 404,
    message: ({ promotionCode }) => `No promotion has promotionCode ${promotionCode}.`,
  },
  REVIEW_NOT_FOUND: { statusCode: 404, message: ({ id }) => `No review has id ${id}.` },
};
