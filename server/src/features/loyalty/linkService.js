import { timingSafeEqual } from 'node:crypto';
import { removeDigitSeparators } from '@bilberry/domain';
import { runInTransaction } from '../../clients/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { assertAttemptAllowed, recordAttempt } from '../attempts/service.js';
import { hashPin } from './digests.js';
import { appendLedgerEntry } from './ledgerService.js';
import { findLoyaltyCardByUser, lockImportedCard, updateCardOwner } from './queries.js';

const MINUTES_PER_DAY = 24 * 60;

// Anyone can create accounts, so the card and the IP address have limits too. A user's daily limit
// is below the card's, so that a single account cannot lock the cardholder out.
function getFailureLimits({ userId, cardNumber, ipAddress }) {
  return [
    { key: `cardLink:userHour:${userId}`, maxCount: 5, windowMinutes: 60 },
    { key: `cardLink:userDay:${userId}`, maxCount: 8, windowMinutes: MINUTES_PER_DAY },
    { key: `cardLink:card:${cardNumber}`, maxCount: 10, windowMinutes: MINUTES_PER_DAY },
    { key: `cardLink:address:${ipAddress}`, maxCount: 100, windowMinutes: 60 },
  ];
}

/** Gives the locked imported `card` to `userId` and moves its balance to their primary card. */
async function transferCard(context, card, userId) {
  const { id: cardId, pointsBalance } = card;
  const { id: primaryCardId } = await findLoyaltyCardByUser(context.db, userId);
  await appendLedgerEntry(context, {
    cardId,
    kind: 'transferOut',
    referenceId: cardId,
    points: -pointsBalance,
  });
  await appendLedgerEntry(context, {
    cardId: primaryCardId,
    kind: 'transferIn',
    referenceId: cardId,
    points: pointsBalance,
  });
  await updateCardOwner(context.db, { cardId, userId, primaryCardId });
}

/** Links the imported card `cardNumber` to `userId` and returns their primary card. */
export async function linkCard(context, { userId, cardNumber: typedNumber, pin, ipAddress }) {
  const cardNumber = removeDigitSeparators(typedNumber);
  const pinHash = hashPin(context.config, { cardNumber, pin });
  const limits = getFailureLimits({ userId, cardNumber, ipAddress });

  const primaryCard = await runInTransaction(context, async (transactionContext) => {
    const { db } = transactionContext;
    await assertAttemptAllowed(transactionContext, limits);

    const card = await lockImportedCard(db, cardNumber);
    if (!card || !timingSafeEqual(pinHash, card.pinHash)) {
      await recordAttempt(transactionContext, limits);
      return undefined;
    }
    if (card.userId && card.userId !== userId) throw new ApiError('CARD_ALREADY_LINKED');
    if (!card.userId) await transferCard(transactionContext, card, userId);
    return findLoyaltyCardByUser(db, userId);
  });

  // Thrown after the commit, which stores the failure.
  if (!primaryCard) throw new ApiError('CARD_CREDENTIALS_INCORRECT');
  return primaryCard;
}
