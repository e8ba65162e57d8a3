import { omit } from 'es-toolkit/object';
import { listRedemptions } from './redemptionQueries.js';

export async function exportRewardsData(db, userId) {
  const redemptions = await listRedemptions(db, { userId });
  // Whoever holds a redemption code can collect the reward, and the export is shared as a file.
  const omittedKeys = ['redemptionCode', 'isPending'];
  return { redemptions: redemptions.map((redemption) => omit(redemption, omittedKeys)) };
}
