import { ApiError } from '../../errors/ApiError.js';
import { generateToken, hashToken } from '../../security/tokens.js';
import { findStoreByCode } from '../stores/queries.js';
import { findActiveApiKey, insertApiKey } from './queries.js';

export const API_KEY_ROLES = ['admin', 'pos', 'ordering', 'metrics'];
const STORE_KEY_ROLES = ['admin', 'pos'];

/** Creates an API key and returns `{ id, key }`. Only the digest of `key` is stored. */
export async function createApiKey(db, { role, name, storeCode }) {
  if (!API_KEY_ROLES.includes(role)) {
    throw new Error(`role must be one of ${API_KEY_ROLES.join(', ')}, received ${role}`);
  }
  if (!name?.trim()) throw new Error('name is required');

  let store;
  if (storeCode !== undefined) {
    if (!STORE_KEY_ROLES.includes(role)) {
      throw new Error(`store requires role ${STORE_KEY_ROLES.join(' or ')}, received ${role}`);
    }
    store = await findStoreByCode(db, storeCode);
    if (!store) throw new Error(`store must be an existing storeCode, received "${storeCode}"`);
  }

  const key = generateToken(role);
  const { id } = await insertApiKey(db, {
    keyHash: hashToken(key),
    name,
    role,
    storeId: store?.id,
  });
  return { id, key };
}

/** Returns `{ id, name, role, storeId, storeCode }`, or undefined for an unknown or revoked `key`. */
export function authenticateApiKey({ db }, key) {
  return findActiveApiKey(db, hashToken(key));
}

/** Throws WRONG_STORE if `apiKey` belongs to a store other than `storeCode`. */
export function assertStoreAccess(apiKey, storeCode) {
  if (apiKey.storeCode !== null && apiKey.storeCode !== storeCode) {
    throw new ApiError('WRONG_STORE', { keyStoreCode: apiKey.storeCode, storeCode });
  }
}
