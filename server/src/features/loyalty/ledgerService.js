import { isEqual } from 'es-toolkit/predicate';
import { runInTransaction } from '../../clients/transactions.js';
import { IdempotencyConflictError } from '../../errors/IdempotencyConflictError.js';
import { createPageLoader } from '../../http/pagination.js';
import { defineInteger } from '../../http/schemas.js';
import {
  findAdjustment,
  findLedgerEntry,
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
export function emitBalanceChanged({ db, events }, userId, payload) {
  if (userId) db.runAfterCommit(() => events.emitToUsers([userId], 'loyalty:changed', payload));
}

/**
 * Appends `entry`, `{ cardId, kind, referenceId, points }`, to the ledger and returns the new
 * balance. The entry of a linked card goes to its primary card.
 */
export async function appendLedgerEntry(context, entry) {
  const { db, clock } = context;
  const { userId, pointsBalance } = await insertLedgerEntry(db, { ...entry, now: clock.now() });
  emitBalanceChanged(context, userId, { pointsBalance });
  return pointsBalance;
}

/** Throws if the caller's id is in the ledger, which outlives the records of a deleted account. */
export async function assertUnusedReference({ db }, { kind, referenceId }) {
  const entry = await findLedgerEntry(db, { kind, referenceId });
  if (entry) throw new IdempotencyConflictError('id', referenceId);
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

async function applyAdjustment(context, { id, cardId, points }) {
  const entry = { cardId, kind: 'adjustment', referenceId: id, points };
  await assertUnusedReference(context, entry);
  await appendLedgerEntry(context, entry);
}

/** Adds `points` to the balance of `cardNumber` once per `id`. Returns `{ adjustment, isReplay }`. */
export async function adjustPoints(context, { id, cardNumber, points, reason, apiKeyId }) {
  const { id: cardId } = await getCardByNumber(context, cardNumber);
  const content = { id, cardId, points, reason };

  return runInTransaction(context, async (transactionContext) => {
    const { db } = transactionContext;
    const insertedRow = await insertAdjustment(db, { ...content, apiKeyId });
    if (insertedRow) {
      await applyAdjustment(transactionContext, content);
    } else if (!isEqual(await findAdjustment(db, id), content)) {
      throw new IdempotencyConflictError('id', id);
    }
    const pointsBalance = await findPointsBalance(db, cardId);
    return { adjustment: { ...content, pointsBalance }, isReplay: !insertedRow };
  });
}
