import { createHash, randomBytes } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import pg from 'pg';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../src/clients/migrations.js';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const CREATION_LOCK_ID = 1;

/** Returns DATABASE_URL or, without it, the address of bilberry_dev on the local server. */
export function getDevDatabaseUrl() {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  // Debian requires a password over TCP, but not on the socket.
  const query = existsSync(DEBIAN_SOCKET_DIRECTORY) ? `?host=${DEBIAN_SOCKET_DIRECTORY}` : '';
  return `postgresql://localhost/bilberry_dev${query}`;
}

/** Returns the address of `databaseName` on the server of `getDevDatabaseUrl`. */
export function getDatabaseUrl(databaseName) {
  const url = new URL(getDevDatabaseUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

function describeFix(error, roleName) {
  const fixesBySqlState = {
    28000: `Create the role: sudo -u postgres createuser --createdb ${roleName}`,
    42501: `Let the role create databases: sudo -u postgres psql -c 'ALTER ROLE "${roleName}" CREATEDB'`,
  };
  const defaultFix =
    'Start PostgreSQL, or set DATABASE_URL=postgresql://ROLE:PASSWORD@HOST:5432/bilberry_dev';
  return fixesBySqlState[error.code] ?? defaultFix;
}

/** Calls `runStatements(runQuery)` on the maintenance database. A failure states its fix. */
async function runMaintenance(runStatements) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  function explainError(error) {
    const message = `Cannot use PostgreSQL: ${error.message || error.code}`;
    throw new Error(`${message}\n${describeFix(error, client.user)}`);
  }
  try {
    await client.connect().catch(explainError);
    return await runStatements((sql, values) => client.query(sql, values).catch(explainError));
  } finally {
    await client.end();
  }
}

async function hasDatabase(runQuery, databaseName) {
  const { rowCount } = await runQuery('SELECT FROM pg_database WHERE datname = $1', [databaseName]);
  return rowCount > 0;
}

/** Creates `databaseName` if it is missing, migrates it and returns its address. */
export async function prepareDatabase(databaseName) {
  await runMaintenance(async (runQuery) => {
    if (await hasDatabase(runQuery, databaseName)) return;
    await runQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  });
  await migrateDatabase(getDatabaseUrl(databaseName));
  return getDatabaseUrl(databaseName);
}

export function dropDatabase(databaseName) {
  return runMaintenance(async (runQuery) => {
    // WITH (FORCE) fails during an autovacuum, whose process an ordinary role may not terminate.
    await runQuery(
      `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
       WHERE datname = $1 AND usename = current_user`,
      [databaseName],
    );
    await runQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
  });
}

/** Returns a digest that changes with any migration. */
export function hashMigrations() {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(MIGRATIONS_DIRECTORY)) {
    hash.update(fileName).update(readFileSync(path.join(MIGRATIONS_DIRECTORY, fileName)));
  }
  return hash.digest('hex').slice(0, 12);
}

/** Only its owner may clone a database, so each role has its own template. */
async function getTemplateName(runQuery) {
  const { rows } = await runQuery('SELECT oid FROM pg_roles WHERE rolname = current_user');
  return `bilberry_template_${hashMigrations()}_${rows[0].oid}`;
}

/** Clones a migrated template, which is built once per set of migrations. */
export async function createTemporaryDatabase() {
  const databaseName = `bilberry_test_${randomBytes(6).toString('hex')}`;
  await runMaintenance(async (runQuery) => {
    await runQuery('SELECT pg_advisory_lock($1)', [CREATION_LOCK_ID]);
    const templateName = await getTemplateName(runQuery);
    if (await hasDatabase(runQuery, templateName)) {
      await runQuery(`CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
    } else {
      await prepareDatabase(databaseName);
      await runQuery(`CREATE DATABASE ${templateName} TEMPLATE ${databaseName}`);
    }
  });
  return { url: getDatabaseUrl(databaseName), drop: () => dropDatabase(databaseName) };
}
