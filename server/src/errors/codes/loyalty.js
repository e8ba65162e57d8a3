export const LOYALTY_ERRORS = {};
