import { rebuildSearchData } from '../src/features/search/rebuildService.js';
import { runCommand } from './runCommand.js';

await runCommand(async ({ db }) => {
  await rebuildSearchData(db);
  console.log('Rebuilt the search data of the stores, products and recipes.');
});
