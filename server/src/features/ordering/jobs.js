import { deleteExpiredOrderingTokens } from './queries.js';

export function purgeOrderingTokens({ db, clock }) {
  return deleteExpiredOrderingTokens(db, clock.now());
}
