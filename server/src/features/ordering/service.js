import { addSeconds } from 'date-fns/addSeconds';
import { runInTransaction } from '../../clients/transactions.js';
import { ApiError } from '../../errors/ApiError.js';
import { IdempotencyConflictError } from '../../errors/IdempotencyConflictError.js';
import { generateToken, hashToken } from '../../security/tokens.js';
import { findLoyaltyCardByUser } from '../loyalty/queries.js';
import { createNotification } from '../notifications/service.js';
import { findStore } from '../stores/queries.js';
import { findUser } from '../users/queries.js';
import { consumeOrderingToken, findOrder, insertOrderingToken, upsertOrder } from './queries.js';
import { buildOrderNotification, ORDER_STATUSES } from './statuses.js';

const ORDERING_TOKEN_TTL_SECONDS = 60;

/** Returns a single-use `token` and the `url` that opens the shop, or `orderId` in it, signed in. */
export async function createOrderingSession({ db, config, clock }, { userId, orderId }) {
  const token = generateToken('shop');
  const expiresAt = addSeconds(clock.now(), ORDERING_TOKEN_TTL_SECONDS);
  await insertOrderingToken(db, { tokenHash: hashToken(token), userId, expiresAt });

  const url = new URL(config.ORDERING_URL);
  url.searchParams.set('token', token);
  if (orderId) url.searchParams.set('orderId', orderId);
  return { token, url: url.href, expiresAt };
}

/** Uses `token` and returns the identity of its shopper. */
export async function exchangeOrderingToken({ db, clock }, token) {
  const row = await consumeOrderingToken(db, { tokenHash: hashToken(token), now: clock.now() });
  const user = row && (await findUser(db, row.userId));
  const card = user && (await findLoyaltyCardByUser(db, user.id));
  if (!card) throw new ApiError('ORDERING_TOKEN_INVALID');

  const store = user.favouriteStoreId && (await findStore(db, user.favouriteStoreId));
  return {
    userId: user.id,
    email: user.email,
    displayName: user.displayName,
    cardNumber: card.cardNumber,
    favouriteStoreCode: store?.storeCode ?? null,
  };
}

/** Stores and announces `report` unless it is older than the last one. Returns the current order. */
export function reportOrderStatus(context, report) {
  const { orderId, userId } = report;
  return runInTransaction(context, async (transactionContext) => {
    const { db } = transactionContext;
    const user = await findUser(db, userId);
    if (!user) throw new ApiError('ORDER_USER_NOT_FOUND', { userId });

    const order = await upsertOrder(db, { ...report, statusSequence: ORDER_STATUSES });
    if (order) {
      await createNotification(transactionContext, buildOrderNotification(order));
      return order;
    }

    const storedOrder = await findOrder(db, { orderId, userId });
    if (storedOrder) return storedOrder;
    throw new IdempotencyConflictError('orderId', orderId);
  });
}
