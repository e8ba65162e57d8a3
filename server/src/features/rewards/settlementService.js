import { removeDigitSeparators } from '@bilberry/domain';
import { runInTransaction } from '../../clients/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { appendLedgerEntry } from '../loyalty/ledgerService.js';
import { findLoyaltyCardByUser } from '../loyalty/queries.js';
import {
  findRedemption,
  findRedemptionByCode,
  listExpiredRedemptions,
  settleRedemption,
} from './redemptionQueries.js';

/** Fails the redemption `id` and restores its points, if it is pending. Returns its current state. */
function releaseRedemption(context, { id, failureReason }) {
  return runInTransaction(context, async (transactionContext) => {
    const { db } = transactionContext;
    const now = context.clock.now();
    const row = await settleRedemption(db, { id, status: 'failed', failureReason, now });
    if (row) {
      const card = await findLoyaltyCardByUser(db, row.userId);
      const entry = { cardId: card.id, kind: 'release', referenceId: id, points: row.points };
      await appendLedgerEntry(transactionContext, entry);
    }
    return findRedemption(db, id);
  });
}

async function releaseUnconfirmedRedemption(context, { id, failureReason }) {
  const redemption = await releaseRedemption(context, { id, failureReason });
  if (redemption.status === 'confirmed') {
    throw new ApiError('REDEMPTION_ALREADY_CONFIRMED', { settledAt: redemption.settledAt });
  }
  return redemption;
}

/** Returns the redemption with `redemptionCode`, expiring it first if the job has yet to. */
export async function getRedemptionByCode(context, redemptionCode) {
  const redemption = await findRedemptionByCode(context.db, removeDigitSeparators(redemptionCode));
  if (!redemption) throw new ApiError('REDEMPTION_NOT_FOUND', { redemptionCode });
  if (redemption.isPending && redemption.expiresAt <= context.clock.now()) {
    return releaseRedemption(context, { id: redemption.id, failureReason: 'expired' });
  }
  return redemption;
}

/** Confirms the handover. Only the first scan succeeds, and replays of it from the same store. */
export async function confirmRedemption(context, { redemptionCode, scanId, scanStoreId }) {
  const { db, clock, events } = context;
  const { id, userId } = await getRedemptionByCode(context, redemptionCode);
  const settlement = { id, status: 'confirmed', scanId, scanStoreId, now: clock.now() };
  if (await settleRedemption(db, settlement)) {
    events.emitToUsers([userId], 'redemption:confirmed', { redemptionId: id });
  }

  const redemption = await findRedemption(db, id);
  const { failureReason, settledAt } = redemption;
  if (failureReason) throw new ApiError('REDEMPTION_FAILED', { failureReason });
  if (redemption.scanId !== scanId || redemption.scanStoreId !== scanStoreId) {
    throw new ApiError('REDEMPTION_ALREADY_CONFIRMED', { settledAt });
  }
  return redemption;
}

export async function failRedemption(context, redemptionCode) {
  const { id } = await getRedemptionByCode(context, redemptionCode);
  return releaseUnconfirmedRedemption(context, { id, failureReason: 'unavailable' });
}

export async function cancelRedemption(context, { id, userId }) {
  const redemption = await findRedemption(context.db, id);
  if (redemption?.userId !== userId) throw new ApiError('REDEMPTION_NOT_FOUND', { id });
  return releaseUnconfirmedRedemption(context, { id: redemption.id, failureReason: 'cancelled' });
}

export async function expireRedemptions(context) {
  for (const { id } of await listExpiredRedemptions(context.db, context.clock.now())) {
    await releaseRedemption(context, { id, failureReason: 'expired' });
  }
}
