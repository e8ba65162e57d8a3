import { deleteExpiredAttempts } from './queries.js';

export function purgeAttempts({ db, clock }) {
  return deleteExpiredAttempts(db, clock.now());
}
