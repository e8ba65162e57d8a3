import { omit } from 'es-toolkit/object';
import { listUserPayments, unlinkUserPayments } from '../payments/historyQueries.js';
import { listWalletCards } from './cardQueries.js';
import { deleteAndDetachCard, lockWalletCards } from './cardService.js';

export async function exportWalletData(db, userId) {
  const cards = await listWalletCards(db, userId);
  return {
    cards: cards.map((card) => omit(card, ['providerMethodId'])),
    payments: await listUserPayments(db, { userId, limit: null }),
  };
}

/** Removes the cards. Payments stay, without their user and card, so the POS can refund them. */
export async function deleteWalletData(context, userId) {
  const { db } = context;
  for (const card of await lockWalletCards(db, userId)) await deleteAndDetachCard(context, card);
  await unlinkUserPayments(db, userId);
}
