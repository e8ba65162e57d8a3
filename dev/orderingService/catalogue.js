import { sumAmounts, toDecimalString, toMinorUnits } from '@bilberry/domain';

export const MAX_QUANTITY = 9;

const PRODUCTS = [
  { id: 'milk', name: 'Whole milk', price: '1.25' },
  { id: 'bread', name: 'Sourdough loaf', price: '2.95' },
  { id: 'eggs', name: 'Free-range eggs', price: '2.49' },
  { id: 'bananas', name: 'Bananas', price: '1.45' },
  { id: 'tomatoes', name: 'Tomatoes', price: '1.99' },
];

/** Returns the shop's `products`, with pictures from the chain's catalogue, and pickup `stores`. */
export async function loadCatalogue(guest) {
  async function addImage(product) {
    const { items } = await guest.get(`/products?q=${encodeURIComponent(product.name)}`);
    return { ...product, imageUrl: items[0]?.imageUrl };
  }
  const products = await Promise.all(PRODUCTS.map(addImage));
  const { items: stores } = await guest.get('/stores?city=Dublin');
  return { products, stores };
}

/** Returns the `{ lines, total }` of an order `form`, which has a quantity per product id. */
export function priceBasket(form) {
  const lines = PRODUCTS.map((product) => ({ ...product, qty: Number(form[product.id]) }))
    .filter(({ qty }) => Number.isInteger(qty) && qty > 0 && qty <= MAX_QUANTITY)
    .map(({ name, qty, price }) => ({
      name,
      qty,
      total: toDecimalString(qty * toMinorUnits(price)),
    }));
  return { lines, total: sumAmounts(lines.map((line) => line.total)) };
}
