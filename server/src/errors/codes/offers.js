export const OFFER_ERRORS = {};
