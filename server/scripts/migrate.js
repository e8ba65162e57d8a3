import { migrateDatabase } from '../src/clients/migrations.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ databaseUrl }) => {
  const migrationNames = await migrateDatabase(databaseUrl);
  for (const name of migrationNames) console.log(`Applied ${name}`);
  console.log('The database is up to date.');
});
