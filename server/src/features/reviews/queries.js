const REVIEW_COLUMNS = 'id, user_id, stars, comment, app_version, at';

export function insertReview(db, { id, userId, stars, comment, appVersion, at }) {
  return db.queryRow(
    `INSERT INTO app_reviews (${REVIEW_COLUMNS}) VALUES ($1, $2, $3, $4, $5, $6)
     RETURNING ${REVIEW_COLUMNS}`,
    [id, userId, stars, comment, appVersion, at],
  );
}

export function findReview(db, id) {
  return db.queryRow(`SELECT ${REVIEW_COLUMNS} FROM app_reviews WHERE id = $1`, [id]);
}

export function listReviews(db, { after, limit }) {
  return db.query(
    `SELECT ${REVIEW_COLUMNS} FROM app_reviews
     WHERE (at, id) < ($1, $2) ORDER BY at DESC, id DESC LIMIT $3`,
    [after?.at ?? 'infinity', after?.id, limit],
  );
}

export function listUserReviews(db, userId) {
  return db.query(
    'SELECT stars, comment, app_version, at FROM app_reviews WHERE user_id = $1 ORDER BY at',
    [userId],
  );
}

export function deleteReview(db, id) {
  return db.queryRow('DELETE FROM app_reviews WHERE id = $1 RETURNING id', [id]);
}
