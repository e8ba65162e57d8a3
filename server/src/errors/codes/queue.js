export const QUEUE_ERRORS = {};
