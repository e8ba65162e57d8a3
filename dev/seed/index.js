import { createDatabase } from '@bilberry/server/src/clients/database.js';
import { findUserByEmail } from '@bilberry/server/src/features/users/queries.js';
import { createApiClient } from '../apiClient.js';
import { signInShopper, TEST_LOGINS } from '../shoppers.js';
import { seedLists } from './lists.js';
import { seedNotifications } from './notifications.js';
import { seedOffers } from './offers.js';
import { seedProducts } from './products.js';
import { seedPurchases } from './purchases.js';
import { seedQueues } from './queues.js';
import { seedCookbooks, seedRecipes } from './recipes.js';
import { seedRewards } from './rewards.js';
import { seedStores } from './stores.js';

/**
 * Publishes the demo chain through the admin API, with dates relative to today. It is idempotent.
 * Returns the published `{ stores, products }`.
 */
export async function seedCatalogue({ urls, apiKeys }) {
  const admin = createApiClient(urls.api, apiKeys.admin);
  const [stores, products] = await Promise.all([seedStores({ admin }), seedProducts({ admin })]);
  await Promise.all([
    seedOffers({ admin, stores, products }),
    seedRecipes({ admin }),
    seedRewards({ admin }),
  ]);
  return { stores, products };
}

/** Creates the test logins and their history, and opens the queues. It runs once per database. */
export async function seedActivity({ urls, apiKeys }, { stores, products }) {
  const context = {
    admin: createApiClient(urls.api, apiKeys.admin),
    pos: createApiClient(urls.api, apiKeys.pos),
    anna: await signInShopper(urls, { ...TEST_LOGINS.anna, favouriteStoreId: stores[0].id }),
    marco: await signInShopper(urls, TEST_LOGINS.marco),
    stores,
    products,
  };
  await seedQueues(context);
  await seedPurchases(context);
  await seedLists(context);
  await seedCookbooks(context);
  await seedNotifications(context);
}

async function hasTestLogin(databaseUrl) {
  const db = createDatabase(databaseUrl);
  const users = await Promise.all(
    Object.values(TEST_LOGINS).map(({ email }) => findUserByEmail(db, email)),
  );
  await db.close();
  return users.some(Boolean);
}

/**
 * Republishes the catalogue on every run, because its dates and its image URLs depend on the day
 * and on this computer's address. Accounts and their data are kept.
 */
export async function seedDevDatabase(stack, databaseUrl) {
  const catalogue = await seedCatalogue(stack);
  if (!(await hasTestLogin(databaseUrl))) await seedActivity(stack, catalogue);
  return catalogue;
}
