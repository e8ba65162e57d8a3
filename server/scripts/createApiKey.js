import { parseArgs } from 'node:util';
import { createApiKey } from '../src/features/apiKeys/service.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ db }) => {
  const options = { role: { type: 'string' }, name: { type: 'string' }, store: { type: 'string' } };
  const { role, name, store } = parseArgs({ options }).values;
  const { id, key } = await createApiKey(db, { role, name, storeCode: store });
  console.log(`Created API key ${id}. It is shown only once:`);
  console.log(key);
});
