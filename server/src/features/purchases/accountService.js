import { listReceipts } from './queries.js';

export async function exportPurchasesData(db, userId) {
  return { purchases: await listReceipts(db, { userId }) };
}
