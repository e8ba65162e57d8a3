import { addItems, createList, joinList } from '@bilberry/dev/seed/lists.js';

export { addItems, createList, joinList };

export async function createSharedList({ owner, member, ...fields }) {
  const list = await createList(owner, fields);
  await joinList(owner, list, member);
  return list;
}

/** Types `text` into the open list's field and submits it. */
export async function addItem(page, text) {
  await page.getByLabel('Add an item').fill(text);
  await page.getByLabel('Add an item').press('Enter');
}

export function getItem(page, text) {
  return page.getByRole('checkbox', { name: text, exact: true });
}
