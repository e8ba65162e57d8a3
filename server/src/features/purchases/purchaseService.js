import {
  computeEarnedPoints,
  normalizeAmount,
  normalizeEan,
  removeDigitSeparators,
  sumAmounts,
} from '@bilberry/domain';
import { tzOffset } from '@date-fns/tz';
import { addMinutes } from 'date-fns/addMinutes';
import { omitBy } from 'es-toolkit/object';
import { isNil } from 'es-toolkit/predicate';
import { ApiError } from '../../errors/ApiError.js';
import { IdempotencyConflictError } from '../../errors/IdempotencyConflictError.js';
import { hashWithSecret } from '../../security/tokens.js';
import { findPointsBalance } from '../loyalty/ledgerQueries.js';
import { emitBalanceChanged } from '../loyalty/ledgerService.js';
import { findPurchaseByReceipt, findPurchaseReferences, insertPurchase } from './posQueries.js';

function normalizeLine({ desc, total, ean, qty, discount }) {
  const normalizedEan = ean && normalizeEan(ean);
  const line = {
    desc,
    total: normalizeAmount(total),
    discount: discount && normalizeAmount(discount),
    qty,
    ean,
    normalizedEan: normalizedEan === ean ? undefined : normalizedEan,
  };
  return omitBy(line, isNil);
}

/** Returns the request in a fixed key order and number format, so that equal content hashes alike. */
function normalizeReceipt(receipt) {
  return {
    storeCode: receipt.storeCode,
    receiptId: receipt.receiptId,
    cardNumber: removeDigitSeparators(receipt.cardNumber),
    at: new Date(receipt.at),
    amount: normalizeAmount(receipt.amount),
    points: receipt.points ?? undefined,
    paymentId: receipt.paymentId ?? undefined,
    lines: receipt.lines.map(normalizeLine),
  };
}

function hashReceipt(config, receipt) {
  return hashWithSecret(config.SECRET_KEY, JSON.stringify(receipt));
}

/** Stores `receipt` and awards its points. Returns undefined if its `receiptId` is in use. */
async function createPurchase(context, receipt, { storeId, timezone, cardId }) {
  const { db, config, clock } = context;
  const { at, amount, paymentId, lines } = receipt;
  const points = receipt.points ?? computeEarnedPoints(amount, config.POINTS_PER_CURRENCY_UNIT);
  const purchase = await insertPurchase(db, {
    ...receipt,
    storeId,
    cardId,
    points,
    contentHash: hashReceipt(config, receipt),
    storeLocalAt: addMinutes(at, tzOffset(timezone, at)).toISOString(),
    discount: sumAmounts(lines.map((line) => line.discount ?? '0')),
    now: clock.now(),
  });
  if (!purchase) return undefined;

  const { id, userId, pointsBalance } = purchase;
  emitBalanceChanged(context, userId, { pointsBalance, purchaseId: id, paymentId, points });
  return { id, points, pointsBalance };
}

async function replayPurchase({ db, config }, receipt, { id, points, cardId, contentHash }) {
  if (!contentHash.equals(hashReceipt(config, receipt))) {
    throw new IdempotencyConflictError('receiptId', receipt.receiptId);
  }
  return { id, points, pointsBalance: await findPointsBalance(db, cardId) };
}

/** Records a receipt once per `storeCode` and `receiptId`. Returns `{ purchase, isReplay }`. */
export async function recordPurchase(context, request) {
  const receipt = normalizeReceipt(request);
  const { storeCode, cardNumber } = receipt;
  const references = await findPurchaseReferences(context.db, receipt);
  if (!references) throw new ApiError('STORE_NOT_FOUND', { storeCode });

  const newPurchase = references.cardId && (await createPurchase(context, receipt, references));
  if (newPurchase) return { purchase: newPurchase, isReplay: false };

  // A replay succeeds even if the card has since been deleted with its account.
  const storedPurchase = await findPurchaseByReceipt(context.db, receipt);
  if (!storedPurchase) throw new ApiError('LOYALTY_CARD_NOT_FOUND', { cardNumber });
  return { purchase: await replayPurchase(context, receipt, storedPurchase), isReplay: true };
}
