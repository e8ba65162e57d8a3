import { randomUUID } from 'node:crypto';

/** Each of `items` has a `text` and any other fields of a change. */
export function addItems(shopper, list, items) {
  const changes = items.map((item) => ({
    id: randomUUID(),
    isNew: true,
    qty: 1,
    done: false,
    deleted: false,
    updatedAt: new Date().toISOString(),
    ...item,
  }));
  return shopper.post(`/lists/${list.id}/sync`, { version: 0, changes });
}

export async function createList(owner, { name = 'Weekly shop', items = [] } = {}) {
  return addItems(owner, await owner.post('/lists', { id: randomUUID(), name }), items);
}

export async function joinList(owner, list, member) {
  const { code } = await owner.post(`/lists/${list.id}/invites`);
  await member.post(`/invites/${code}/join`);
}

/** Seeds Anna's "Weekly shop", shared with Marco, and a list of her own. */
export async function seedLists({ anna, marco, products }) {
  const linkProduct = (item) => ({
    ...item,
    productId: products.find((product) => product.name === item.text)?.id,
  });

  const weeklyShop = await createList(anna, {
    items: [
      { text: 'Avocado', qty: 3 },
      { text: 'Tomatoes', note: '600 g · for Tomato pasta' },
      { text: 'Free-range eggs' },
      { text: 'Butter 250 g' },
      { text: 'Sourdough loaf', done: true },
      { text: 'Bananas', qty: 6, done: true },
    ].map(linkProduct),
  });
  await joinList(anna, weeklyShop, marco);
  await addItems(marco, weeklyShop, [linkProduct({ text: 'Whole milk 1 l', qty: 2 })]);

  await createList(anna, {
    name: 'Saturday barbecue',
    items: [
      { text: 'Beef burgers', qty: 2 },
      { text: 'Sweetcorn', qty: 6 },
      { text: 'Cheese', note: 'Sliced, for the burgers' },
      { text: 'Ice cream' },
      { text: 'Cloudy lemonade 1 l', qty: 3 },
      { text: 'Charcoal' },
    ].map(linkProduct),
  });
}
