import { pressButton } from './actions.js';

/** Adds the comma-separated `names` to "What I have" on the open Discover tab. */
export async function addAvailableIngredients(page, names) {
  await pressButton(page, 'Add');
  await page.getByLabel('Ingredient', { exact: true }).fill(names);
  await pressButton(page, 'Show recipes');
}

export function openRecipe(page, title) {
  return pressButton(page, new RegExp(`^${title}`));
}
