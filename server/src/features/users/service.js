import { normalizeTags } from '@bilberry/domain';
import { ApiError } from '../../errors/ApiError.js';
import { findStore } from '../stores/queries.js';
import { updateUser } from './queries.js';

export async function updateProfile({ db }, userId, changes) {
  const { displayName, tastePrefs, favouriteStoreId } = changes;
  if (favouriteStoreId && !(await findStore(db, favouriteStoreId))) {
    throw new ApiError('STORE_NOT_FOUND', { favouriteStoreId });
  }
  return updateUser(db, userId, {
    ...changes,
    displayName: displayName?.trim(),
    tastePrefs: tastePrefs && normalizeTags(tastePrefs),
  });
}
