import { runWithLockRetry } from '../../clients/transactions.js';
import { deleteChallengesByEmail, listSessions } from '../auth/queries.js';
import { exportCookbooksData } from '../cookbooks/accountService.js';
import { deleteListsData, exportListsData } from '../lists/accountService.js';
import { deleteLoyaltyData, exportLoyaltyData } from '../loyalty/accountService.js';
import { exportNotificationsData } from '../notifications/accountService.js';
import { exportOrderingData } from '../ordering/accountService.js';
import { exportPurchasesData } from '../purchases/accountService.js';
import { deleteQueueData, exportQueueData } from '../queue/accountService.js';
import { exportRecipesData } from '../recipes/accountService.js';
import { exportReviewsData } from '../reviews/accountService.js';
import { exportRewardsData } from '../rewards/accountService.js';
import { deleteUser, findUser, lockUser } from '../users/queries.js';
import { deleteWalletData, exportWalletData } from '../wallet/accountService.js';

/** Each is `(db, userId)` and returns properties of the export. */
const EXPORTERS = [
  exportLoyaltyData,
  exportPurchasesData,
  exportRewardsData,
  exportListsData,
  exportRecipesData,
  exportCookbooksData,
  exportWalletData,
  exportOrderingData,
  exportQueueData,
  exportNotificationsData,
  exportReviewsData,
];

/** Each is `(context, userId)` and does what ON DELETE CASCADE from the users row does not. */
const DELETERS = [deleteListsData, deleteLoyaltyData, deleteQueueData, deleteWalletData];

export async function exportAccount({ db, clock }, userId) {
  const data = {
    exportedAt: clock.now(),
    profile: await findUser(db, userId),
    sessions: await listSessions(db, userId),
  };
  for (const exportFeatureData of EXPORTERS) {
    Object.assign(data, await exportFeatureData(db, userId));
  }
  return data;
}

async function deleteAccountData(context, userId) {
  const user = await lockUser(context.db, userId);
  // A simultaneous request has deleted the account.
  if (!user) return;

  for (const deleteFeatureData of DELETERS) await deleteFeatureData(context, userId);
  await deleteChallengesByEmail(context.db, user.email);
  await deleteUser(context.db, userId);
}

export async function deleteAccount(context, userId) {
  // This locks the user and then their records. A list sync or a payment locks them in reverse order.
  await runWithLockRetry(context, (transactionContext) =>
    deleteAccountData(transactionContext, userId),
  );
  context.events.disconnectUser(userId);
}
