import { fileURLToPath } from 'node:url';
import { runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { createPool } from './database.js';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations, the job queue's included, and returns the names of ours. */
export async function migrateDatabase(databaseUrl) {
  const pool = createPool(databaseUrl, 2);
  try {
    await runMigrations({ pgPool: pool });
  } finally {
    await pool.end();
  }
  const migrations = await runner({
    databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'migrations',
    singleTransaction: true,
    advisoryLockMode: 'wait',
    log: () => {},
  });
  return migrations.map((migration) => migration.name);
}
