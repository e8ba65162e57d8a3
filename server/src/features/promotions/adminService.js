import { normalizeEan, normalizeTags } from '@bilberry/domain';
import { ApiError } from '../../errors/ApiError.js';
import { enqueueOfferNotifications } from '../notifications/triggerService.js';
import {
  findProductIdsByEan,
  findPromotionsByCode,
  findStoreIdsByCode,
  upsertPromotions,
} from './adminQueries.js';
import { findPromotionViolation } from './validation.js';

/** Returns the ids of the stores and products that `promotions` name, as maps by code. */
export async function loadReferences(db, promotions) {
  const storeCodes = promotions.flatMap((promotion) => promotion.storeCodes ?? []);
  const eans = promotions.map((promotion) => normalizeEan(promotion.ean));
  return {
    storeIdsByCode: await findStoreIdsByCode(db, storeCodes),
    productIdsByEan: await findProductIdsByEan(db, eans),
  };
}

export function buildPromotionRecord({ ean, storeCodes, ...promotion }, references) {
  return {
    ...promotion,
    label: promotion.label.trim(),
    tags: normalizeTags(promotion.tags ?? []),
    productId: references.productIdsByEan.get(normalizeEan(ean)),
    storeIds: storeCodes?.map((storeCode) => references.storeIdsByCode.get(storeCode)),
  };
}

export async function getPromotion({ db }, promotionCode) {
  const [promotion] = await findPromotionsByCode(db, [promotionCode]);
  if (!promotion) throw new ApiError('PROMOTION_NOT_FOUND', { promotionCode });
  return promotion;
}

export async function publishPromotion(context, promotion) {
  const references = await loadReferences(context.db, [promotion]);
  const violation = findPromotionViolation(promotion, references);
  if (violation) throw new ApiError('INVALID_REQUEST', violation);

  return context.db.runTransaction(async (transaction) => {
    const transactionContext = { ...context, db: transaction };
    await upsertPromotions(transaction, [buildPromotionRecord(promotion, references)]);
    await enqueueOfferNotifications(transactionContext);
    return getPromotion(transactionContext, promotion.promotionCode);
  });
}
