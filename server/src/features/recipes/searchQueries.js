import { acquireLock } from '../../clients/database.js';

/** Stores `document`, which is null for a withdrawal, under a new revision if it has changed. */
export async function upsertSearchDocument(transaction, { recipeId, document }) {
  // Revisions must commit in order, or a process could read past one that commits later.
  await acquireLock(transaction, 'recipe-search-revision');
  await transaction.query(
    `INSERT INTO recipe_search_documents AS stored (recipe_id, document) VALUES ($1, $2)
     ON CONFLICT (recipe_id) DO UPDATE SET document = $2, revision = DEFAULT
       WHERE stored.document IS DISTINCT FROM $2`,
    [recipeId, document],
  );
}

export async function findLatestRevision(db) {
  const { revision } = await db.queryRow(
    'SELECT coalesce(max(revision), 0) AS revision FROM recipe_search_documents',
  );
  return revision;
}

export function listSearchDocuments(db, { afterRevision, limit }) {
  return db.query(
    `SELECT recipe_id, publication_number, revision, document FROM recipe_search_documents
     WHERE revision > $1 ORDER BY revision LIMIT $2`,
    [afterRevision, limit],
  );
}
