import { pick } from 'es-toolkit/object';
import { deleteAdjustments, listLedgerEntries } from './ledgerQueries.js';
import { appendLedgerEntry } from './ledgerService.js';
import { anonymizeLoyaltyCards, findLoyaltyCardByUser, listCardGroup } from './queries.js';

export async function exportLoyaltyData(db, userId) {
  const primaryCard = await findLoyaltyCardByUser(db, userId);
  const cards = await listCardGroup(db, primaryCard.id);
  const entries = await listLedgerEntries(db, { cardIds: cards.map((card) => card.id) });
  return {
    ...pick(primaryCard, ['cardNumber', 'linkedCardNumbers', 'pointsBalance']),
    ledgerEntries: entries.map((entry) => pick(entry, ['at', 'kind', 'points', 'reason'])),
  };
}

/** Forfeits the points of `userId` and anonymises their cards, which unlinks their purchases. */
export async function deleteLoyaltyData(context, userId) {
  const cards = await anonymizeLoyaltyCards(context.db, userId);
  const cardIds = cards.map((card) => card.id);
  await deleteAdjustments(context.db, cardIds);
  for (const { id, pointsBalance } of cards.filter((card) => card.pointsBalance !== 0)) {
    const entry = { cardId: id, kind: 'closure', referenceId: id, points: -pointsBalance };
    await appendLedgerEntry(context, entry);
  }
}
