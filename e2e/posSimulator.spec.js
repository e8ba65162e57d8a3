import { getVisibleText, pressButton } from './support/actions.js';
import { expect } from './support/fixtures.js';
import { pasteScreenshot, test } from './support/posSimulator.js';
import { publishStore } from './support/stores.js';

test('The POS simulator rings up a basket and hands over a reward', async ({
  admin,
  createShopper,
  openApp,
  openPosSimulator,
}) => {
  const simulator = await openPosSimulator({ stores: [await publishStore(admin)], products: [] });
  const phone = await openApp({ path: '/card', shopper: await createShopper() });

  await test.step('ring up a basket for the card on the phone', async () => {
    await phone.getByLabel('Loyalty card barcode').waitFor();
    await pasteScreenshot(simulator.getByLabel('Card number'), phone);
    await simulator.getByLabel('Product 4').fill('Party hamper');
    await simulator.getByLabel('Price 4').fill('250.00');
    await pressButton(simulator, 'Ring up the basket');
    await expect(simulator.getByRole('status')).toContainText('260.45 paid, 260 points earned');
    await expect(getVisibleText(phone, '260')).toBeVisible();
  });

  await test.step('collect a reward', async () => {
    await pressButton(phone, /^Rewards/);
    await pressButton(phone, /^Coffee and a pastry/);
    await pressButton(phone, 'Redeem');
    await pressButton(phone, 'Spend points');
    await phone.getByLabel('Collection code').waitFor();
    await pasteScreenshot(simulator.getByLabel('Collection code'), phone);
    await pressButton(simulator, 'Hand over');
    await expect(simulator.getByRole('status')).toHaveText('Hand over: Coffee and a pastry.');
    await expect(getVisibleText(phone, 'Collected')).toBeVisible();
  });
});
