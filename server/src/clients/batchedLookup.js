import { setImmediate as waitForNextTurn } from 'node:timers/promises';

/**
 * Returns `(db, key) => row` for `sql`, a SELECT of at most one row. `keyTypes` maps each property
 * of `key` to its SQL type, and `sql` reads them as columns of `key`, such as `key."userId"`.
 *
 * The calls of one event loop turn share one statement, since a round trip costs several times more
 * than an index lookup. Nothing is cached: the statement starts after the last of its calls.
 */
export function defineBatchedLookup(keyTypes, sql) {
  const keyColumns = Object.entries(keyTypes).map(([name, type]) => `"${name}" ${type}`);
  // LIMIT keeps `sql` from being merged into the join, so each key uses the indexes.
  const batchSql = `SELECT key_index, result.*
    FROM json_to_recordset($1) AS key (${['key_index integer', ...keyColumns].join(', ')}),
      LATERAL (${sql} LIMIT 1) AS result`;
  const openBatchesByDb = new WeakMap();

  async function loadRows(db, keys) {
    await waitForNextTurn();
    openBatchesByDb.delete(db);
    const rows = [];
    for (const { keyIndex, ...row } of await db.query(batchSql, [JSON.stringify(keys)])) {
      rows[keyIndex] = row;
    }
    return rows;
  }

  return async function findRow(db, key) {
    if (!openBatchesByDb.has(db)) {
      const keys = [];
      openBatchesByDb.set(db, { keys, rowsPromise: loadRows(db, keys) });
    }
    const { keys, rowsPromise } = openBatchesByDb.get(db);
    const keyIndex = keys.length;
    keys.push({ key_index: keyIndex, ...key });
    return (await rowsPromise)[keyIndex];
  };
}
