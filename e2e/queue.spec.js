import { blockApi, getVisibleText, pressButton } from './support/actions.js';
import { decodeBarcode } from './support/barcodes.js';
import { expect, test } from './support/fixtures.js';
import { bookTomorrow, publishQueueStore } from './support/stores.js';

async function openTomorrowSlots(page) {
  await pressButton(page, 'Book entry');
  await pressButton(page, 'Tomorrow', 'tab');
}

test('Queue booking', async ({ openApp, admin, createShopper }) => {
  const store = await publishQueueStore(admin, { slotCapacity: 1 });
  const page = await openApp({ path: `/stores/${store.id}`, shopper: await createShopper() });

  await test.step('a slot at capacity is refused as full', async () => {
    await openTomorrowSlots(page);
    await pressButton(page, '10:00, 1 left', 'radio');
    await bookTomorrow(await createShopper(), store, '10:00');
    await pressButton(page, /^Book .* at 10:00$/);
    await expect(getVisibleText(page, 'That time is full. Choose another.')).toBeVisible();
    await expect(page.getByRole('radio', { name: '10:00, Full' })).toBeDisabled();
  });

  await test.step('another slot gives a ticket', async () => {
    await pressButton(page, '10:15, 1 left', 'radio');
    await pressButton(page, /^Book .* at 10:15$/);
    await expect(page.getByLabel('Entry ticket QR code')).toBeVisible();
  });

  await test.step('a second booking for the day is refused', async () => {
    await pressButton(page, 'Back');
    await openTomorrowSlots(page);
    await pressButton(page, '11:00, 1 left', 'radio');
    await pressButton(page, /^Book .* at 11:00$/);
    await expect(page.getByText(/You already have a booking at this store/)).toBeVisible();
  });
});

test('An entry ticket is scannable after an offline restart', async ({
  openApp,
  admin,
  createShopper,
  stack,
}) => {
  const shopper = await createShopper();
  const store = await publishQueueStore(admin, { slotCapacity: 1 });
  const { ticketToken } = await bookTomorrow(shopper, store, '10:00');
  const page = await openApp({ path: '/bookings', shopper });
  await page.waitForFunction((token) => JSON.stringify(localStorage).includes(token), ticketToken);

  await blockApi(page, stack);
  await page.reload();

  await page.getByRole('button', { name: 'Retry' }).waitFor();
  expect(await decodeBarcode(page.getByLabel('Entry ticket QR code'))).toBe(ticketToken);
});
