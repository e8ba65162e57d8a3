import { sumAmounts, toDecimalString, toMinorUnits } from '@bilberry/domain';

const MS_PER_DAY = 86_400_000;
const DISCOUNT_RATE = 0.25;
const DISCOUNT_INTERVAL = 5;

// A product is in every `interval`th basket.
const REGULAR_PRODUCTS = [
  { name: 'Whole milk 1 l', price: '1.25', interval: 1, qty: 2 },
  { name: 'Bananas', price: '1.49', interval: 1 },
  { name: 'Sourdough loaf', price: '3.65', interval: 1 },
  { name: 'Free-range eggs', price: '2.89', interval: 1 },
  { name: 'Ground coffee 227 g', price: '4.49', interval: 2 },
  { name: 'Carrots', price: '0.99', interval: 2 },
  { name: 'Lemons', price: '1.29', interval: 2 },
  { name: 'Tomatoes', price: '1.89', interval: 2 },
  { name: 'Spaghetti 500 g', price: '1.15', interval: 4, qty: 2 },
  { name: 'Mature cheddar cheese 200 g', price: '2.79', interval: 3 },
  { name: 'Butter 250 g', price: '2.69', interval: 4 },
  { name: 'Chicken breasts 500 g', price: '5.49', interval: 2 },
  { name: 'Onions', price: '1.09', interval: 4 },
  { name: 'Avocado', price: '1.29', interval: 5, qty: 2 },
  { name: 'Greek yogurt 500 g', price: '1.99', interval: 3 },
  { name: 'Toilet paper', price: '4.25', interval: 7 },
  { name: 'Salmon fillets 240 g', price: '5.79', interval: 3 },
  { name: 'Extra virgin olive oil 500 ml', price: '6.49', interval: 11 },
  { name: 'Red wine 75 cl', price: '10.99', interval: 9 },
];

function buildLine({ name, price, qty = 1 }, { products, isDiscounted }) {
  const fullTotal = toMinorUnits(price) * qty;
  const discount = isDiscounted ? Math.round(fullTotal * DISCOUNT_RATE) : 0;
  return {
    desc: name,
    ean: products.find((product) => product.name === name).ean,
    qty,
    total: toDecimalString(fullTotal - discount),
    discount: toDecimalString(discount),
  };
}

/** Returns the purchase of `weeksAgo`. That of week 0 was yesterday, and every fifth is elsewhere. */
function buildPurchase(weeksAgo, { stores, products }) {
  const lines = REGULAR_PRODUCTS.filter(
    ({ interval }, index) => (weeksAgo + index) % interval === 0,
  ).map((product, index) => {
    const isDiscounted = (weeksAgo + index) % DISCOUNT_INTERVAL === 0;
    return buildLine(product, { products, isDiscounted });
  });
  const at = new Date(Date.now() - (1 + weeksAgo * 7 + (weeksAgo % 3)) * MS_PER_DAY);
  at.setUTCHours(17 - (weeksAgo % 8), (42 + weeksAgo * 17) % 60);
  return {
    storeCode: stores[weeksAgo % 5 === 2 ? 2 : 0].storeCode,
    at: at.toISOString(),
    amount: sumAmounts(lines.map((line) => line.total)),
    lines,
  };
}

export async function seedPurchases({ pos, anna, marco, stores, products }) {
  async function recordHistory(shopper, { weekCount, lastReceiptNumber }) {
    const { cardNumber } = await shopper.get('/loyalty/card');
    for (let weeksAgo = weekCount - 1; weeksAgo >= 0; weeksAgo -= 1) {
      await pos.post('/pos/purchases', {
        ...buildPurchase(weeksAgo, { stores, products }),
        receiptId: String(lastReceiptNumber - weeksAgo * 1000),
        cardNumber,
      });
    }
  }

  await Promise.all([
    recordHistory(anna, { weekCount: 52, lastReceiptNumber: 481_726 }),
    recordHistory(marco, { weekCount: 4, lastReceiptNumber: 481_731 }),
  ]);
}
