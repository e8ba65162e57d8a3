import { getVisibleText, pressButton } from './support/actions.js';
import { expect, test } from './support/fixtures.js';
import { openFreshPicks, openHotspot } from './support/flyers.js';
import { createSharedList, getItem } from './support/lists.js';
import { recordPurchase } from './support/loyalty.js';
import { addAvailableIngredients, openRecipe } from './support/recipes.js';
import { addWalletCard, chargePayQr, confirmBiometrics } from './support/wallet.js';

const RECEIPT_LINES = [
  { desc: 'AVOCADO HASS', ean: '2000000000015', total: '0.99' },
  { desc: 'TOMATOES LOOSE', ean: '2000000000022', total: '2.19' },
];

test('A shopper plans a shared list, pays, and ticks it from the receipt', async ({
  anna,
  createShopper,
  openApp,
  pos,
}) => {
  const buyer = await createShopper({ favouriteStoreId: anna.user.favouriteStoreId });
  const owner = await createShopper({ displayName: 'Marco' });
  const items = [{ text: 'Birthday candles' }];
  const list = await createSharedList({ owner, member: buyer, items });
  await addWalletCard(buyer);
  const page = await openApp({ shopper: buyer });
  const ownerPage = await openApp({ shopper: owner, path: `/lists/${list.id}` });

  await test.step('add a flyer offer', async () => {
    await openFreshPicks(page);
    await openHotspot(page, 'Avocado');
    await pressButton(page, 'Add to list');
    await pressButton(page, 'Add 1 item');
    await expect(getItem(ownerPage, 'Avocado')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step("add a recipe's missing ingredient", async () => {
    await pressButton(page, 'Recipes', 'tab');
    await addAvailableIngredients(page, 'pasta, cheese, olive oil');
    await openRecipe(page, 'Tomato pasta');
    await pressButton(page, 'Add to list');
    await pressButton(page, 'Add 1 item');
    await expect(getItem(ownerPage, 'Tomatoes')).toBeVisible();
    await pressButton(page, 'Back');
  });

  await test.step('pay with the QR', async () => {
    await pressButton(page, 'Card', 'tab');
    await pressButton(page, 'Pay in store');
    await confirmBiometrics(page);
    const payment = await chargePayQr(page, pos, { amount: '3.18' });
    await recordPurchase(pos, { ...payment, lines: RECEIPT_LINES });
    await expect(getVisibleText(page, 'You earned 3 points')).toBeVisible();
    await pressButton(page, 'Done');
  });

  await test.step('the list shows the saving, and the receipt only to the buyer', async () => {
    await pressButton(page, 'Lists', 'tab');
    await pressButton(page, /^Weekly shop/);
    await expect(getVisibleText(page, '2 of these are on your receipt')).toBeVisible();
    await expect(getVisibleText(page, /on offer at Riverside. You save €0.50$/)).toBeVisible();
    await expect(ownerPage.getByText('on your receipt')).toBeHidden();
  });

  await test.step('the other member sees the ticks', async () => {
    await pressButton(page, 'Tick off');
    await expect(getItem(ownerPage, 'Avocado')).toBeChecked();
    await expect(getItem(ownerPage, 'Tomatoes')).toBeChecked();
    await expect(getItem(ownerPage, 'Birthday candles')).not.toBeChecked();
  });
});
