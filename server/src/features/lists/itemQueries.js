/** Returns the SQL that formats `column` as Date's toISOString does. */
export function formatInstantSql(column) {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** Returns the SQL that restricts `lists` to one list, if the user is a member of it. */
export function buildMemberCondition(listIdSql, userIdSql) {
  return `lists.id = ${listIdSql}
    AND EXISTS (SELECT FROM list_members WHERE list_id = ${listIdSql} AND user_id = ${userIdSql})`;
}

/** The aliases are camelCase because the rows are also aggregated as JSON. */
export const SELECT_ITEMS = `
  SELECT item.id, item.text, item.qty, item.note, item.done, item.deleted, item.ean,
    item.product_id AS "productId", item.promotion_id AS "promotionId",
    coalesce(product.category, item.category) AS category,
    coalesce(product.image_url, item.image_url) AS "imageUrl",
    item.added_by AS "addedBy", item.updated_by AS "updatedBy",
    ${formatInstantSql('item.created_at')} AS "createdAt",
    ${formatInstantSql('item.updated_at')} AS "updatedAt",
    item.merged_into_id AS "mergedIntoId", item.sequence_number AS "sequenceNumber"
  FROM list_items item LEFT JOIN products product ON product.id = item.product_id`;

/** Returns the deleted items among `itemIds` and among the items that those were merged into. */
export function listDeletedItems(db, { listId, itemIds }) {
  return db.query(
    `WITH RECURSIVE referenced(id) AS (
       SELECT unnest($2::uuid[])
       UNION
       SELECT merged_into_id FROM list_items JOIN referenced USING (id) WHERE list_id = $1
     )
     ${SELECT_ITEMS}
     WHERE item.list_id = $1 AND item.deleted AND item.id IN (SELECT id FROM referenced)`,
    [listId, itemIds],
  );
}

/**
 * Stores `items`, raises the list's version and returns its `{ version, updatedAt }`. With
 * `notificationDueAt` it records the edit for the other members. If the list no longer has
 * `version`, it changes nothing and returns undefined.
 */
export function upsertItems(db, { listId, version, editorId, items, notificationDueAt, now }) {
  return db.queryRow(
    `WITH list AS (
       UPDATE lists SET version = version + 1, updated_at = $3
       WHERE version = $4 AND ${buildMemberCondition('$1', '$5')}
       RETURNING version, updated_at
     ), upserted AS (
       INSERT INTO list_items (list_id, id, text, qty, note, done, deleted, product_id,
         promotion_id, ean, category, image_url, added_by, updated_by, created_at, updated_at,
         merged_into_id, deleted_at)
       SELECT $1, item.*, CASE WHEN item.deleted THEN $3::timestamptz END
       FROM list, json_to_recordset($2) AS item(id uuid, text text, qty integer, note text,
         done boolean, deleted boolean, "productId" uuid, "promotionId" uuid, ean text,
         category text, "imageUrl" text, "addedBy" uuid, "updatedBy" uuid,
         "createdAt" timestamptz, "updatedAt" timestamptz, "mergedIntoId" uuid)
       ON CONFLICT (list_id, id) DO UPDATE SET
         text = excluded.text, qty = excluded.qty, note = excluded.note, done = excluded.done,
         deleted = excluded.deleted, product_id = excluded.product_id,
         promotion_id = excluded.promotion_id, ean = excluded.ean, category = excluded.category,
         image_url = excluded.image_url, updated_by = excluded.updated_by,
         updated_at = excluded.updated_at, merged_into_id = excluded.merged_into_id,
         deleted_at = excluded.deleted_at
     )
     SELECT version, updated_at,
       CASE WHEN $6::timestamptz IS NOT NULL THEN record_list_edit($1, $5, $6) END
     FROM list`,
    [listId, JSON.stringify(items), now, version, editorId, notificationDueAt],
  );
}

export function listReferencedProducts(db, { productIds, eans }) {
  return db.query(
    `SELECT id, ean, name, category, image_url FROM products
     WHERE id = ANY($1) OR (ean = ANY($2) AND NOT is_withdrawn)`,
    [productIds, eans],
  );
}

export function listReferencedPromotions(db, promotionIds) {
  return db.query('SELECT id FROM promotions WHERE id = ANY($1)', [promotionIds]);
}

export function listItemsAddedBy(db, userId) {
  return db.query(
    `SELECT list_id, text, qty, note, ean, done, deleted, created_at, updated_at
     FROM list_items WHERE added_by = $1 ORDER BY sequence_number`,
    [userId],
  );
}

export async function purgeDeletedItems(db, deletedBefore) {
  await db.query('DELETE FROM list_items WHERE deleted_at <= $1', [deletedBefore]);
}
