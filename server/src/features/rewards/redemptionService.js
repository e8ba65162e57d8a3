import { REDEMPTION_TTL_DAYS } from '@bilberry/domain';
import { addHours } from 'date-fns/addHours';
import { acquireLock } from '../../clients/database.js';
import { runInTransaction } from '../../clients/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { IdempotencyConflictError } from '../../errors/IdempotencyConflictError.js';
import { generateDigits } from '../../security/tokens.js';
import { appendLedgerEntry, assertUnusedReference } from '../loyalty/ledgerService.js';
import { findLoyaltyCardByUser } from '../loyalty/queries.js';
import { findActiveReward } from './queries.js';
import { findRedemption, insertRedemption } from './redemptionQueries.js';

// One digit shorter than a card number, so that a POS can tell the two barcodes apart.
const REDEMPTION_CODE_LENGTH = 12;

async function getRedeemableReward(db, { rewardId, pointsCost }) {
  const reward = await findActiveReward(db, rewardId);
  if (!reward) throw new ApiError('REWARD_NOT_FOUND', { rewardId });
  if (pointsCost !== undefined && pointsCost !== reward.pointsCost) {
    throw new ApiError('REWARD_COST_CHANGED', { pointsCost: reward.pointsCost });
  }
  return reward;
}

/** Debits `pointsCost`. The debit locks the card, and a negative balance rolls it back. */
async function reservePoints(context, { id, userId, pointsCost }) {
  const card = await findLoyaltyCardByUser(context.db, userId);
  const referenceId = id.toLowerCase();
  const entry = { cardId: card.id, kind: 'redemption', referenceId, points: -pointsCost };
  await assertUnusedReference(context, entry);
  const newBalance = await appendLedgerEntry(context, entry);
  if (newBalance < 0) {
    const pointsBalance = newBalance + pointsCost;
    throw new ApiError('INSUFFICIENT_POINTS', { pointsBalance, pointsCost });
  }
}

async function insertWithUnusedCode({ db, clock }, redemption) {
  const at = clock.now();
  const expiresAt = addHours(at, REDEMPTION_TTL_DAYS * 24);
  let row;
  while (!row) {
    const redemptionCode = generateDigits(REDEMPTION_CODE_LENGTH);
    row = await insertRedemption(db, { ...redemption, redemptionCode, at, expiresAt });
  }
}

/** Reserves the points for `rewardId` once per `id`. Returns `{ redemption, isReplay }`. */
export function createRedemption(context, { id, userId, rewardId, pointsCost }) {
  return runInTransaction(context, async (transactionContext) => {
    const { db } = transactionContext;
    await acquireLock(db, `redemption:${id.toLowerCase()}`);
    const storedRedemption = await findRedemption(db, id);
    if (storedRedemption) {
      const isSameRequest =
        storedRedemption.userId === userId && storedRedemption.rewardId === rewardId.toLowerCase();
      if (!isSameRequest) throw new IdempotencyConflictError('id', id);
      return { redemption: storedRedemption, isReplay: true };
    }

    const reward = await getRedeemableReward(db, { rewardId, pointsCost });
    await reservePoints(transactionContext, { id, userId, pointsCost: reward.pointsCost });
    await insertWithUnusedCode(transactionContext, { id, userId, reward });
    return { redemption: await findRedemption(db, id), isReplay: false };
  });
}
