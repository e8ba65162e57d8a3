export async function listMemberIds(db, listId) {
  const members = await db.query('SELECT user_id FROM list_members WHERE list_id = $1', [listId]);
  return members.map((member) => member.userId);
}

export async function insertMember(db, { listId, userId, now }) {
  await db.query('INSERT INTO list_members (list_id, user_id, joined_at) VALUES ($1, $2, $3)', [
    listId,
    userId,
    now,
  ]);
}

export async function deleteMember(db, { listId, userId }) {
  await db.query('DELETE FROM list_members WHERE list_id = $1 AND user_id = $2', [listId, userId]);
}

/** Returns the new row, or undefined if `code` is in use. */
export function insertInvite(db, { code, listId, expiresAt }) {
  return db.queryRow(
    `INSERT INTO list_invites (code, list_id, expires_at) VALUES ($1, $2, $3)
     ON CONFLICT (code) DO NOTHING RETURNING code, expires_at`,
    [code, listId, expiresAt],
  );
}

export function findListInvite(db, { listId, expiresAfter }) {
  return db.queryRow(
    'SELECT code, expires_at FROM list_invites WHERE list_id = $1 AND expires_at > $2 LIMIT 1',
    [listId, expiresAfter],
  );
}

const SELECT_INVITE = `SELECT code, list_id, name AS list_name
  FROM list_invites JOIN lists ON lists.id = list_id WHERE code = $1 AND expires_at > $2`;

export function findInvite(db, { code, now }) {
  return db.queryRow(SELECT_INVITE, [code, now]);
}

export async function lockInvitedList(transaction, { code, now }) {
  await transaction.query(`${SELECT_INVITE} FOR NO KEY UPDATE OF lists`, [code, now]);
}

export async function deleteListInvites(db, listId) {
  await db.query('DELETE FROM list_invites WHERE list_id = $1', [listId]);
}

export async function deleteExpiredInvites(db, now) {
  await db.query('DELETE FROM list_invites WHERE expires_at <= $1', [now]);
}
