import { normalizeTags } from '@bilberry/domain';
import { ApiError } from '../../errors/ApiError.js';
import { publishDisplayNameChange } from '../lists/accountService.js';
import { findStore } from '../stores/queries.js';
import { updateUser } from './queries.js';

export async function updateProfile(context, userId, changes) {
  const { displayName, tastePrefs, favouriteStoreId } = changes;
  if (favouriteStoreId && !(await findStore(context.db, favouriteStoreId))) {
    throw new ApiError('STORE_NOT_FOUND', { favouriteStoreId });
  }
  return context.db.runTransaction(async (db) => {
    const user = await updateUser(db, userId, {
      ...changes,
      displayName: displayName?.trim(),
      tastePrefs: tastePrefs && normalizeTags(tastePrefs),
    });
    if (displayName !== undefined) await publishDisplayNameChange({ ...context, db }, userId);
    return user;
  });
}
