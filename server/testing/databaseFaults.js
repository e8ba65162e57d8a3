import { noop } from 'es-toolkit/function';
import pg from 'pg';
import { getDatabaseUrl } from './databases.js';
import { waitUntil } from './waitUntil.js';

async function connectClient(connectionString) {
  const client = new pg.Client({ connectionString });
  // terminateConnections ends this connection too.
  client.on('error', noop);
  await client.connect();
  return client;
}

/** Blocks every statement on `tableName` until `unlockTable` is called. */
export async function lockTable(databaseUrl, tableName) {
  const client = await connectClient(databaseUrl);
  await client.query(`BEGIN; LOCK TABLE ${pg.escapeIdentifier(tableName)}`);

  async function hasBlockedStatement() {
    const { rowCount } = await client.query(
      'SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))',
    );
    return rowCount > 0;
  }
  return {
    waitUntilBlocking: () => waitUntil(hasBlockedStatement),
    unlockTable: () => client.end(),
  };
}

function getDatabaseName(databaseUrl) {
  return new URL(databaseUrl).pathname.slice(1);
}

async function runMaintenanceStatement(sql, values) {
  const client = await connectClient(getDatabaseUrl('postgres'));
  return client.query(sql, values).finally(() => client.end());
}

/** Terminates the connections to the database at `databaseUrl`, and to no other. */
export async function terminateConnections(databaseUrl) {
  await runMaintenanceStatement(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = $1 AND backend_type = 'client backend'`,
    [getDatabaseName(databaseUrl)],
  );
}

/** Returns `runRequests()`, during which the database at `databaseUrl` has no connections. */
export async function runDuringOutage(databaseUrl, runRequests) {
  const alterDatabase = `ALTER DATABASE ${pg.escapeIdentifier(getDatabaseName(databaseUrl))}`;
  await runMaintenanceStatement(`${alterDatabase} ALLOW_CONNECTIONS false`);
  await terminateConnections(databaseUrl);
  try {
    return await runRequests();
  } finally {
    await runMaintenanceStatement(`${alterDatabase} ALLOW_CONNECTIONS true`);
  }
}
