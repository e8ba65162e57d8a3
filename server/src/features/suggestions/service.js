import { chunk } from 'es-toolkit/array';
import { listProductsByEans } from '../products/queries.js';
import { listRecentPurchaseEans } from '../purchases/queries.js';
import { findUser } from '../users/queries.js';
import { RANKED_PURCHASE_COUNT, rankRepurchaseEans, SUGGESTION_COUNT } from './ranking.js';

// It leaves room for EANs that are withdrawn or not in the catalogue, so one query usually suffices.
const LOOKUP_BATCH_SIZE = 3 * SUGGESTION_COUNT;

/** Returns the catalogue products that `userId` is most likely to buy again. */
export async function getRepurchaseSuggestions({ db }, userId) {
  const user = await findUser(db, userId);
  if (!user?.purchaseSuggestionsEnabled) return [];

  const purchases = await listRecentPurchaseEans(db, {
    userId,
    purchaseLimit: RANKED_PURCHASE_COUNT,
  });
  const suggestions = [];
  for (const eans of chunk(rankRepurchaseEans(purchases), LOOKUP_BATCH_SIZE)) {
    const products = await listProductsByEans(db, eans);
    suggestions.push(...products.filter((product) => !product.isWithdrawn));
    if (suggestions.length >= SUGGESTION_COUNT) break;
  }
  return suggestions.slice(0, SUGGESTION_COUNT);
}
