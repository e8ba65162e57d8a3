import { normalizeTags } from '@bilberry/domain';
import { runInTransaction } from '../../clients/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { publishDisplayNameChange } from '../lists/accountService.js';
import { findStore } from '../stores/queries.js';
import { updateUser } from './queries.js';

export async function updateProfile(context, userId, changes) {
  const { displayName, tastePrefs, favouriteStoreId } = changes;
  if (favouriteStoreId && !(await findStore(context.db, favouriteStoreId))) {
    throw new ApiError('STORE_NOT_FOUND', { favouriteStoreId });
  }
  return runInTransaction(context, async (transactionContext) => {
    const user = await updateUser(transactionContext.db, userId, {
      ...changes,
      displayName: displayName?.trim(),
      tastePrefs: tastePrefs && normalizeTags(tastePrefs),
    });
    if (displayName !== undefined) await publishDisplayNameChange(transactionContext, userId);
    return user;
  });
}
