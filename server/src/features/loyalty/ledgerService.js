import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '../../errors/ApiError.js';
import { createPageLoader } from '../../http/pagination.js';
import { defineInteger } from '../../http/schemas.js';
import {
  findAdjustment,
  findPointsBalance,
  insertAdjustment,
  insertLedgerEntry,
  listLedgerEntries,
} from './ledgerQueries.js';
import { findLoyaltyCardByUser, listCardGroup } from './queries.js';
import { getCardByNumber } from './service.js';

const loadLedgerPage = createPageLoader({
  pageSize: 50,
  keySchemas: { id: defineInteger(1, Number.MAX_SAFE_INTEGER) },
});

/** Sends `loyalty:changed` with `payload` after the commit, if the card has a `userId`. */
export function emitBalanceChange({ db, events }, userId, payload) {
  if (userId) db.runAfterCommit(() => events.emitToUsers([userId], 'loyalty:changed', payload));
}

/**
 * Appends `entry`, `{ cardId, kind, referenceId, points }`, to the ledger and returns the new
 * balance. The entry of a linked card goes to its primary card.
 */
export async function appendLedgerEntry(context, entry) {
  const { db, clock } = context;
  const { userId, pointsBalance } = await insertLedgerEntry(db, { ...entry, now: clock.now() });
  emitBalanceChange(context, userId, { pointsBalance });
  return pointsBalance;
}

export async function getUserLedger({ db }, { userId, cursor }) {
  const card = await findLoyaltyCardByUser(db, userId);
  return loadLedgerPage(cursor, (range) => listLedgerEntries(db, { cardIds: [card.id], ...range }));
}

/** Returns the balance of `cardNumber` and a page of the entries of all cards that share it. */
export async function getCardLedger(context, { cardNumber, cursor }) {
  const { db } = context;
  const card = await getCardByNumber(context, cardNumber);
  const cards = await listCardGroup(db, card.primaryCardId ?? card.id);
  const cardIds = cards.map(({ id }) => id);
  const otherCards = cards.filter(({ id }) => id !== card.id);
  return {
    cardNumber: card.cardNumber,
    pointsBalance: cards[0].pointsBalance,
    hasAccount: card.userId !== null,
    linkedCardNumbers: otherCards.map((otherCard) => otherCard.cardNumber),
    ...(await loadLedgerPage(cursor, (range) => listLedgerEntries(db, { cardIds, ...range }))),
  };
}

/** Changes the balance of `cardNumber` by `points`, once per `id`. */
export async function adjustPoints(context, { id, cardNumber, points, reason, apiKeyId }) {
  const { id: cardId } = await getCardByNumber(context, cardNumber);
  const adjustment = { id, cardId, points, reason };

  return context.db.runTransaction(async (db) => {
    if (await insertAdjustment(db, { ...adjustment, apiKeyId })) {
      const entry = { cardId, kind: 'adjustment', referenceId: id, points };
      return { ...adjustment, pointsBalance: await appendLedgerEntry({ ...context, db }, entry) };
    }
    if (!isDeepStrictEqual(await findAdjustment(db, id), adjustment)) {
      const details = { parameter: 'id', reason: `${id} was already sent with other content` };
      throw new ApiError('IDEMPOTENCY_CONFLICT', details);
    }
    return { ...adjustment, pointsBalance: await findPointsBalance(db, cardId), isReplay: true };
  });
}
