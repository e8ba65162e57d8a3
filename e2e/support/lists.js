export { createList, joinList } from '@bilberry/dev/seed/lists.js';

/** Types `text` into the open list's field and submits it. */
export async function addItem(page, text) {
  await page.getByLabel('Add an item').fill(text);
  await page.getByLabel('Add an item').press('Enter');
}

export function getItem(page, text) {
  return page.getByRole('checkbox', { name: text, exact: true });
}
