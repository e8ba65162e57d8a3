import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, TEST_USER } from '../../../testing';
import { RIVERSIDE } from '../../stores/testing';
import { buildItem, buildListRoutes, getRowTexts, renderList } from '../testing/fakeLists';

const USER = { ...TEST_USER, favouriteStoreId: RIVERSIDE.id };

const PROMOTION = {
  id: 'promotion-1',
  productId: 'milk',
  productName: 'Whole milk 1 l',
  label: 'Whole milk 1 l',
  price: '0.99',
  wasPrice: '1.49',
  validFrom: '2027-01-01',
  validTo: '2027-01-31',
  tags: [],
};

const ROUTES = {
  'GET /stores/store-1': { ...RIVERSIDE, categoryOrder: ['Fruit', 'Dairy'] },
  'GET /promotions': { items: [PROMOTION], utcOffsets: RIVERSIDE.utcOffsets },
  'GET /purchases/recent': {
    items: [
      {
        id: 'purchase-1',
        at: '2027-01-11T09:00:00Z',
        lines: [{ desc: 'Bananas' }, { desc: 'Rice 1 kg' }],
      },
    ],
  },
  'GET /products/suggestions': {
    items: [
      { id: 'milk', name: 'Whole milk 1 l' },
      { id: 'lemons', name: 'Lemons' },
    ],
  },
};

const PURCHASE_ITEMS = ['Bananas', 'Rice', 'Tea'].map((text) => buildItem(text));

const renderItems = (items, user = USER) => renderList(items, { user, routes: ROUTES });

test("orders the aisles by the favourite store's categoryOrder while offline", async () => {
  const { restartApp } = await renderItems([
    buildItem('Candles'),
    buildItem('Yogurt', { category: 'Dairy' }),
    buildItem('Pears', { category: 'Fruit' }),
  ]);

  await restartApp({ isOnline: false });

  expect(getRowTexts()).toEqual(['Pears', 'Yogurt', 'Candles']);
});

test('shows the total saving on the products that are on offer', async () => {
  await renderItems([buildItem('Whole milk 1 l', { productId: 'milk', qty: 3 })]);

  expect(await screen.findByText('1 item is on offer at Riverside. You save €1.50')).toBeVisible();
});

test('counts free text towards the saving only once an offer is chosen', async () => {
  await renderItems([buildItem('Milk')]);
  await pressButton('Edit Milk, quantity 1, see offers');
  expect(screen.queryByText(/You save/)).toBeNull();

  await pressButton(/Whole milk 1 l/, 'radio');
  await pressButton('Save');

  expect(screen.getByText(/You save €0.50/)).toBeVisible();
});

test('ticks the items on the receipt in one tap', async () => {
  await renderItems(PURCHASE_ITEMS);
  await screen.findByText('2 of these are on your receipt');

  await pressButton('Tick off');

  expect(screen.getByRole('checkbox', { checked: false })).toHaveAccessibleName('Tea');
});

test('undoes the ticks from the receipt', async () => {
  await renderItems(PURCHASE_ITEMS);
  await pressButton('Tick off');

  await pressButton('Undo');

  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(3);
});

test('keeps a dismissed receipt notice hidden after a restart', async () => {
  const { restartApp } = await renderItems(PURCHASE_ITEMS);
  await pressButton('Dismiss');

  await restartApp();

  expect(screen.queryByText(/on your receipt/)).toBeNull();
});

test('suggests buying again only what is not on the list', async () => {
  await renderItems([buildItem('Milk')]);

  await pressButton(/^Buy .* again$/);

  expect(getRowTexts()).toEqual(['Milk', 'Lemons']);
});

test('requests no suggestions while purchaseSuggestionsEnabled is off', async () => {
  const { server } = await renderItems([], { ...USER, purchaseSuggestionsEnabled: false });

  expect(server.getRequests('GET /products/suggestions')).toEqual([]);
});

describe('adding an offer to a list', () => {
  async function addOffer(listRoutes) {
    await renderApp({ path: '/offers', user: USER, routes: { ...ROUTES, ...listRoutes } });
    await pressButton(/^Add Whole milk/);
    await pressButton('Add 1 item');
    await pressButton('View');
  }

  test('creates a list if the user has none', async () => {
    await addOffer({ 'GET /lists': { items: [] } });

    expect(screen.getByRole('heading', { name: 'Shopping list' })).toBeVisible();
    expect(getRowTexts()).toEqual(['Whole milk 1 l']);
  });

  test('raises the quantity of its product on the existing list', async () => {
    await addOffer(buildListRoutes([buildItem('Whole milk 1 l', { productId: 'milk' })]));

    expect(screen.getByLabelText(/^Edit Whole milk 1 l, quantity 2/)).toBeVisible();
  });
});
