import { readdir } from 'node:fs/promises';
import path from 'node:path';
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

async function listAppliedMigrations(db) {
  const { hasTable } = await db.queryRow(
    "SELECT to_regclass('migrations') IS NOT NULL AS has_table",
  );
  const rows = hasTable ? await db.query('SELECT name FROM migrations') : [];
  return rows.map((row) => row.name);
}

/** Throws if a migration is pending. Newer migrations are allowed, as during a rolling upgrade. */
export async function assertMigrationsApplied(db) {
  const appliedNames = await listAppliedMigrations(db);
  const fileNames = await readdir(MIGRATIONS_DIRECTORY);
  const pendingNames = fileNames
    .filter((fileName) => fileName.endsWith('.sql'))
    .map((fileName) => path.basename(fileName, '.sql'))
    .filter((name) => !appliedNames.includes(name));
  if (pendingNames.length > 0) {
    throw new Error(
      `run "npm run db:migrate" to apply the pending migrations ${pendingNames.join(', ')}`,
    );
  }
}
