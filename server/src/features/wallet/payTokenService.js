import { PAY_TOKEN_TTL_SECONDS } from '@bilberry/domain';
import { addSeconds } from 'date-fns/addSeconds';
import { ApiError } from '../../errors/ApiError.js';
import { generateToken, hashToken } from '../../security/tokens.js';
import { findUserPaymentByToken } from '../payments/historyQueries.js';
import { assertCardUnexpired, describeCard, lockWalletCards, selectCard } from './cardService.js';
import { expirePayTokens, findPayToken, insertPayToken, lockPayToken } from './payTokenQueries.js';

/** Creates a single-use token for `cardId`, or the default card, and expires the earlier ones. */
export function createPayToken({ db, clock }, { userId, cardId }) {
  return db.runTransaction(async (transaction) => {
    const card = selectCard(await lockWalletCards(transaction, userId), cardId);
    const now = clock.now();
    assertCardUnexpired(card, now);

    await expirePayTokens(transaction, userId);
    const payToken = generateToken('pay');
    const { id, expiresAt } = await insertPayToken(transaction, {
      tokenHash: hashToken(payToken),
      userId,
      cardId: card.id,
      expiresAt: addSeconds(now, PAY_TOKEN_TTL_SECONDS),
    });
    return { id, payToken, expiresAt, card: describeCard(card, now) };
  });
}

/** Returns `{ id, status, payment }`, where `payment` is null until a POS has used the token. */
export async function getPayTokenStatus({ db, clock }, { id, userId }) {
  const token = await findPayToken(db, { id, userId, now: clock.now() });
  if (!token) throw new ApiError('PAY_TOKEN_NOT_FOUND');
  if (token.status !== 'used') return { ...token, payment: null };
  return { ...token, payment: await findUserPaymentByToken(db, token.tokenHash) };
}

/** Returns the row of `lockPayToken`, or throws the reason why `payToken` cannot pay. */
export async function getUsablePayToken({ db, clock }, payToken) {
  const now = clock.now();
  const token = await lockPayToken(db, { tokenHash: hashToken(payToken), now });
  if (!token) throw new ApiError('PAY_TOKEN_NOT_FOUND');
  if (token.status === 'used') throw new ApiError('PAY_TOKEN_USED');
  if (token.status === 'expired') throw new ApiError('PAY_TOKEN_EXPIRED');
  assertCardUnexpired(token, now);
  return token;
}
