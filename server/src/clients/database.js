import { userInfo } from 'node:os';
import { memoize } from 'es-toolkit/function';
import pg from 'pg';

// pg takes the default role from $USER, which service managers and containers leave unset.
pg.defaults.user ??= userInfo().username;

const TYPE_PARSERS = new pg.TypeOverrides();
TYPE_PARSERS.setTypeParser(pg.types.builtins.DATE, String);
TYPE_PARSERS.setTypeParser(pg.types.builtins.INT8, Number);

const CONNECTION_TIMEOUT_MS = 10_000;
const KEEP_ALIVE_DELAY_MS = 10_000;

const toCamelCase = memoize((columnName) =>
  columnName.replace(/_(.)/g, (match, character) => character.toUpperCase()),
);

const statementNames = new Map();

/** Returns a stable name for `sql`, so that each connection parses the statement once. */
function getStatementName(sql) {
  if (!statementNames.has(sql)) statementNames.set(sql, `statement_${statementNames.size}`);
  return statementNames.get(sql);
}

function createQueryMethods(connection) {
  /** Runs one statement and returns its rows with camelCase keys. `sql` must be a constant. */
  async function queryRows(sql, values) {
    const statement = { name: getStatementName(sql), text: sql, values, rowMode: 'array' };
    const { fields, rows } = await connection.query(statement);
    const keys = fields.map((field) => toCamelCase(field.name));
    return rows.map((columnValues) => {
      const row = {};
      for (let index = 0; index < keys.length; index += 1) row[keys[index]] = columnValues[index];
      return row;
    });
  }

  /** Runs one statement and returns its first row, or undefined. */
  async function queryRow(sql, values) {
    const [row] = await queryRows(sql, values);
    return row;
  }

  return { query: queryRows, queryRow };
}

/** Creates a pg pool that survives the loss of its connections. */
export function createPool(databaseUrl, poolSize) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    types: TYPE_PARSERS,
  });
  // An 'error' event without a listener ends the process. The pool replaces the connection, and a
  // statement that was running on it rejects with the same error.
  const ignoreError = () => {};
  pool.on('error', ignoreError);
  pool.on('connect', (connection) => connection.on('error', ignoreError));
  return pool;
}

/**
 * Creates the PostgreSQL client. The `transaction` passed to a `runTransaction` callback has the
 * same `query`, `queryRow` and `runAfterCommit` methods, so a query function accepts either.
 */
export function createDatabase(databaseUrl, { poolSize = 2 } = {}) {
  const pool = createPool(databaseUrl, poolSize);

  async function runTransaction(runStatements) {
    const connection = await pool.connect();
    const commitCallbacks = [];
    let result;
    try {
      await connection.query('BEGIN');
      result = await runStatements({
        ...createQueryMethods(connection),
        runAfterCommit: (callback) => commitCallbacks.push(callback),
      });
      await connection.query('COMMIT');
    } catch (error) {
      // release(rollbackError) discards a connection that cannot roll back.
      await connection.query('ROLLBACK').then(
        () => connection.release(),
        (rollbackError) => connection.release(rollbackError),
      );
      throw error;
    }
    connection.release();
    for (const callback of commitCallbacks) callback();
    return result;
  }

  return {
    ...createQueryMethods(pool),
    runAfterCommit: (callback) => callback(),
    runTransaction,
    getPoolStatistics: () => ({
      totalCount: pool.totalCount,
      idleCount: pool.idleCount,
      waitingCount: pool.waitingCount,
    }),
    close: () => pool.end(),
  };
}

/** Blocks until no other transaction holds `key`, then holds it until `transaction` ends. */
export async function acquireLock(transaction, key) {
  await transaction.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [key]);
}
