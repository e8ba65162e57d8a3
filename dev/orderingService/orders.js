import { randomInt } from 'node:crypto';
import { priceBasket } from './catalogue.js';

const STATUS_SEQUENCES = {
  pickup: ['placed', 'preparing', 'ready', 'completed'],
  delivery: ['placed', 'preparing', 'dispatched', 'completed'],
};

/** Returns the status that follows that of `order`, or undefined after the last one. */
export function getNextStatus({ fulfilment, status }) {
  const sequence = STATUS_SEQUENCES[fulfilment];
  return sequence[sequence.indexOf(status) + 1];
}

/** Returns `{ order }`, which has no status yet, or an `{ errorMessage }` for the shopper. */
export function parseOrderForm(form, { userId, stores }) {
  const basket = priceBasket(form);
  if (basket.lines.length === 0) return { errorMessage: 'Choose at least one product.' };

  const fulfilment = form.fulfilment === 'delivery' ? 'delivery' : 'pickup';
  const store = stores.find(({ storeCode }) => storeCode === form.storeCode);
  const destination = fulfilment === 'pickup' ? store?.name : String(form.address ?? '').trim();
  if (!destination) return { errorMessage: 'Choose a store, or enter your delivery address.' };

  const orderId = `B${randomInt(10_000_000, 100_000_000)}`;
  return { order: { orderId, userId, fulfilment, destination, ...basket } };
}
