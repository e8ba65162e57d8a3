import { deleteExpiredChallenges, deleteExpiredSessions } from './queries.js';

export async function purgeSignInData({ db, clock }) {
  await deleteExpiredChallenges(db, clock.now());
  await deleteExpiredSessions(db, clock.now());
}
