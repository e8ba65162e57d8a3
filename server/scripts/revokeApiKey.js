import { parseArgs } from 'node:util';
import { revokeApiKey } from '../src/features/apiKeys/queries.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ db }) => {
  const { id } = parseArgs({ options: { id: { type: 'string' } } }).values;
  const apiKey = await revokeApiKey(db, id);
  if (!apiKey) throw new Error(`--id must be an id from api-key:list, received ${id}`);
  console.log(`Revoked API key ${id} (${apiKey.name}).`);
});
