import { listApiKeys } from '../src/features/apiKeys/queries.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ db }) => console.table(await listApiKeys(db)));
