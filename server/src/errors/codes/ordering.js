export const ORDERING_ERRORS = {};
