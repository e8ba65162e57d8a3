import { listProducts } from '../products/queries.js';
import { flushSearchIndex } from '../products/searchQueries.js';
import { lockProducts, saveProducts } from '../products/service.js';
import { listPublishedRecipes } from '../recipes/queries.js';
import { indexRecipe, lockPublishedRecipes } from '../recipes/service.js';
import { lockStores } from '../stores/adminService.js';
import { listStores, upsertStores } from '../stores/queries.js';
import { buildStoreSearchFields } from '../stores/searchFields.js';

const BATCH_SIZE = 1000;

/** Yields the rows of `listRows` in batches. A withdrawn row is indexed when it is republished. */
async function* readPublishedRows(db, listRows) {
  let rows = await listRows(db, { limit: BATCH_SIZE });
  while (rows.length > 0) {
    yield rows.filter((row) => !row.isWithdrawn);
    rows = await listRows(db, { after: rows.at(-1), limit: BATCH_SIZE });
  }
}

async function rebuildStoreSearch(transaction) {
  await lockStores(transaction);
  for await (const stores of readPublishedRows(transaction, listStores)) {
    const rows = stores.map((store) => ({ ...store, ...buildStoreSearchFields(store) }));
    await upsertStores(transaction, rows);
  }
}

async function rebuildProductSearch(transaction) {
  await lockProducts(transaction);
  for await (const products of readPublishedRows(transaction, listProducts)) {
    await saveProducts(transaction, products);
  }
  await flushSearchIndex(transaction);
}

async function rebuildRecipeSearch(transaction) {
  await lockPublishedRecipes(transaction);
  for await (const recipes of readPublishedRows(transaction, listPublishedRecipes)) {
    for (const recipe of recipes) await indexRecipe(transaction, recipe);
  }
}

/** Recomputes the stored search data with the current text and ingredient matching rules. */
export async function rebuildSearchData(db) {
  await db.runTransaction(rebuildStoreSearch);
  await db.runTransaction(rebuildProductSearch);
  await db.runTransaction(rebuildRecipeSearch);
}
