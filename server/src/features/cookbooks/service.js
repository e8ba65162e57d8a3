import { COOKBOOK_LIMITS } from '@bilberry/domain';
import { acquireLock } from '../../clients/database.js';
import { ApiError } from '../../errors/ApiError.js';
import { IdempotencyConflictError } from '../../errors/IdempotencyConflictError.js';
import { lockVisibleRecipe } from '../recipes/queries.js';
import {
  countEntries,
  deleteCookbook,
  deleteEntry,
  findCookbook,
  insertCookbook,
  insertEntry,
  summarizeOtherCookbooks,
  updateCookbookName,
} from './queries.js';

/** Runs the writes of `userId` one at a time, so that the name and count checks hold. */
function runSerialized(db, userId, runStatements) {
  return db.runTransaction(async (transaction) => {
    await acquireLock(transaction, `cookbooks:${userId}`);
    return runStatements(transaction);
  });
}

function normalizeName(name) {
  return { name: name.trim(), lowerCaseName: name.trim().normalize().toLowerCase() };
}

export async function getOwnCookbook(db, { id, userId }) {
  const cookbook = await findCookbook(db, id);
  if (cookbook?.ownerId !== userId) throw new ApiError('COOKBOOK_NOT_FOUND', { id });
  return cookbook;
}

async function addEntry(transaction, { id, userId, recipeId, now }) {
  const recipe = await lockVisibleRecipe(transaction, { id: recipeId, userId });
  if (!recipe) throw new ApiError('RECIPE_NOT_FOUND', { recipeId });
  await insertEntry(transaction, { id, recipeId, now });

  const limit = COOKBOOK_LIMITS.entriesPerUser;
  const entryCount = await countEntries(transaction, userId);
  if (entryCount > limit) throw new ApiError('COOKBOOK_ENTRY_LIMIT_REACHED', { limit });
  return findCookbook(transaction, id);
}

async function addCookbook(transaction, fields) {
  const limit = COOKBOOK_LIMITS.cookbooksPerUser;
  const { cookbookCount, isNameTaken } = await summarizeOtherCookbooks(transaction, fields);
  if (isNameTaken) throw new ApiError('COOKBOOK_NAME_TAKEN', { name: fields.name });
  if (cookbookCount >= limit) throw new ApiError('COOKBOOK_LIMIT_REACHED', { limit });

  const cookbook = await insertCookbook(transaction, fields);
  if (!cookbook) throw new IdempotencyConflictError('id', fields.id);
  return fields.recipeId ? addEntry(transaction, fields) : cookbook;
}

/** Creates the cookbook `id`, with `recipeId` in it if given. Returns `{ cookbook, isReplay }`. */
export function createCookbook({ db, clock }, { id, userId, name, recipeId }) {
  const fields = { id, userId, recipeId, ...normalizeName(name), now: clock.now() };
  return runSerialized(db, userId, async (transaction) => {
    const cookbook = await findCookbook(transaction, id);
    if (!cookbook) return { cookbook: await addCookbook(transaction, fields), isReplay: false };
    if (cookbook.ownerId !== userId || cookbook.initialName !== fields.name) {
      throw new IdempotencyConflictError('id', id);
    }
    return { cookbook, isReplay: true };
  });
}

/** Calls `runStatements(transaction)` if `userId` owns the cookbook `id`. */
function changeCookbook(db, { id, userId }, runStatements) {
  return runSerialized(db, userId, async (transaction) => {
    await getOwnCookbook(transaction, { id, userId });
    return runStatements(transaction);
  });
}

export function renameCookbook({ db }, { id, userId, name }) {
  const fields = { id, userId, ...normalizeName(name) };
  return changeCookbook(db, fields, async (transaction) => {
    const { isNameTaken } = await summarizeOtherCookbooks(transaction, fields);
    if (isNameTaken) throw new ApiError('COOKBOOK_NAME_TAKEN', { name: fields.name });
    return updateCookbookName(transaction, fields);
  });
}

export function removeCookbook({ db }, { id, userId }) {
  return changeCookbook(db, { id, userId }, (transaction) => deleteCookbook(transaction, id));
}

export function addRecipeToCookbook({ db, clock }, { id, userId, recipeId }) {
  return changeCookbook(db, { id, userId }, (transaction) =>
    addEntry(transaction, { id, userId, recipeId, now: clock.now() }),
  );
}

export function removeRecipeFromCookbook({ db }, { id, userId, recipeId }) {
  return changeCookbook(db, { id, userId }, async (transaction) => {
    await deleteEntry(transaction, { id, recipeId });
    return findCookbook(transaction, id);
  });
}
