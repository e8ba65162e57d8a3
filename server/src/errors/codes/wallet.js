export const WALLET_ERRORS = {};
