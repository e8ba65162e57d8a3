import { listCookbooks, listEntries } from './queries.js';

export async function exportCookbooksData(db, userId) {
  return {
    cookbooks: await listCookbooks(db, userId),
    savedRecipes: await listEntries(db, userId),
  };
}
