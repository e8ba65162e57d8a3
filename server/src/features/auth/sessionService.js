import { addHours } from 'date-fns/addHours';
import { generateToken, hashToken } from '../../security/tokens.js';
import { issueLoyaltyCard } from '../loyalty/service.js';
import { findUserByEmail, insertUser } from '../users/queries.js';
import { deleteSession, findSession, insertSession, updateSessionExpiry } from './queries.js';

const IDLE_TIMEOUT_HOURS = 90 * 24;

// A session's expiry moves at most this often, so that most requests write nothing.
const RENEWAL_INTERVAL_MS = 3_600_000;

/**
 * Creates a session for the verified `email` and returns `{ token, user }`. The first session also
 * creates the user and the loyalty card, so `context.db` must be a transaction.
 */
export async function createSession(context, email) {
  const { db, clock } = context;
  const newUser = await insertUser(db, { email, now: clock.now() });
  if (newUser) await issueLoyaltyCard(context, newUser.id);
  const user = newUser ?? (await findUserByEmail(db, email));

  const token = generateToken('session');
  const expiresAt = addHours(clock.now(), IDLE_TIMEOUT_HOURS);
  await insertSession(db, { tokenHash: hashToken(token), userId: user.id, expiresAt });
  return { token, user };
}

/** Returns `{ id, userId }` and renews the session, or undefined for an unknown or expired `token`. */
export async function authenticateSession({ db, clock }, token) {
  const now = clock.now();
  const session = await findSession(db, hashToken(token));
  if (!session || session.expiresAt <= now) return undefined;

  const expiresAt = addHours(now, IDLE_TIMEOUT_HOURS);
  if (expiresAt - session.expiresAt >= RENEWAL_INTERVAL_MS) {
    await updateSessionExpiry(db, { id: session.id, expiresAt });
  }
  return session;
}

export async function revokeSession({ db, events }, sessionId) {
  await deleteSession(db, sessionId);
  events.disconnectSession(sessionId);
}
