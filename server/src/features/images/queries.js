export async function insertImage(
  db,
  { id, width, height, fullBytes, mediumBytes, thumbnailBytes },
) {
  await db.query(
    `INSERT INTO images (id, width, height, full_bytes, medium_bytes, thumbnail_bytes)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO NOTHING`,
    [id, width, height, fullBytes, mediumBytes, thumbnailBytes],
  );
}

export function findImage(db, id) {
  return db.queryRow('SELECT id, width, height FROM images WHERE id = $1', [id]);
}

export function findImageBytes(db, { id, size }) {
  return db.queryRow(
    `SELECT CASE $2 WHEN 'thumbnail' THEN thumbnail_bytes WHEN 'medium' THEN medium_bytes
              ELSE full_bytes END AS bytes
     FROM images WHERE id = $1`,
    [id, size],
  );
}

export function listImages(db, { after, limit }) {
  return db.query('SELECT id, width, height FROM images WHERE id > $1 ORDER BY id LIMIT $2', [
    after?.id ?? '',
    limit,
  ]);
}

export function deleteImage(db, id) {
  return db.queryRow('DELETE FROM images WHERE id = $1 RETURNING id', [id]);
}
