import { createDatabase } from '../src/clients/database.js';
import { describeFatalError } from '../src/clients/databaseErrors.js';

/** Calls `runStatements({ db, databaseUrl })`. A failure prints one line and sets exit code 1. */
export async function runCommand(runStatements) {
  const databaseUrl = process.env.DATABASE_URL;
  const db = createDatabase(databaseUrl);
  try {
    if (!databaseUrl) throw new Error('DATABASE_URL is required');
    await runStatements({ db, databaseUrl });
  } catch (error) {
    console.error(`Error: ${describeFatalError(error)}`);
    process.exitCode = 1;
  } finally {
    await db.close();
  }
}
