export const LIST_ERRORS = {};
