import { randomUUID } from 'node:crypto';

/** Seeds Anna's "Weekly shop", shared with Marco, and a list of her own. */
export async function seedLists({ anna, marco, products }) {
  const createList = (name) => anna.post('/lists', { id: randomUUID(), name });

  /** An item whose `text` is the name of a product refers to that product. */
  function addItems(shopper, list, items) {
    const changes = items.map((item) => ({
      id: randomUUID(),
      isNew: true,
      productId: products.find((product) => product.name === item.text)?.id,
      qty: 1,
      done: false,
      deleted: false,
      updatedAt: new Date().toISOString(),
      ...item,
    }));
    return shopper.post(`/lists/${list.id}/sync`, { version: 0, changes });
  }

  const weeklyShop = await createList('Weekly shop');
  const { code } = await anna.post(`/lists/${weeklyShop.id}/invites`);
  await marco.post(`/invites/${code}/join`);
  await addItems(marco, weeklyShop, [{ text: 'Whole milk 1 l', qty: 2 }]);
  await addItems(anna, weeklyShop, [
    { text: 'Avocado', qty: 3 },
    { text: 'Tomatoes', note: '600 g · for Tomato pasta' },
    { text: 'Free-range eggs' },
    { text: 'Butter 250 g' },
    { text: 'Sourdough loaf', done: true },
    { text: 'Bananas', qty: 6, done: true },
  ]);

  await addItems(anna, await createList('Saturday barbecue'), [
    { text: 'Beef burgers', qty: 2 },
    { text: 'Sweetcorn', qty: 6 },
    { text: 'Cheese', note: 'Sliced, for the burgers' },
    { text: 'Ice cream' },
    { text: 'Cloudy lemonade 1 l', qty: 3 },
    { text: 'Charcoal' },
  ]);
}
