import { normalizeEan, normalizeTags } from '@bilberry/domain';
import { uniq } from 'es-toolkit/array';
import { ApiError } from '../../errors/ApiError.js';
import { enqueueOfferNotifications } from '../notifications/triggerService.js';
import { listProductsByEans } from '../products/queries.js';
import { findPromotionsByCode, findStoreIdsByCode, upsertPromotions } from './adminQueries.js';
import {
  assertPrices,
  assertValidityPeriod,
  resolveProductId,
  resolveStoreIds,
} from './validation.js';

/** Returns the ids of the stores and products that `promotions` name, as maps by code. */
export async function loadReferences(db, promotions) {
  const storeCodes = uniq(promotions.flatMap((promotion) => promotion.storeCodes ?? []));
  const eans = promotions.flatMap((promotion) => normalizeEan(promotion.ean) ?? []);
  const products = await listProductsByEans(db, eans);
  return {
    storeIdsByCode: await findStoreIdsByCode(db, storeCodes),
    productIdsByEan: new Map(products.map(({ ean, id }) => [ean, id])),
  };
}

/** Validates `promotion` and returns it in the form that `upsertPromotions` takes. */
export function buildPromotionRecord({ ean, storeCodes, ...promotion }, references) {
  assertPrices(promotion);
  assertValidityPeriod(promotion);
  return {
    ...promotion,
    label: promotion.label.trim(),
    tags: normalizeTags(promotion.tags ?? []),
    productId: resolveProductId(ean, references.productIdsByEan),
    storeIds: resolveStoreIds(storeCodes, references.storeIdsByCode),
  };
}

export async function getPromotion({ db }, promotionCode) {
  const [promotion] = await findPromotionsByCode(db, [promotionCode]);
  if (!promotion) throw new ApiError('PROMOTION_NOT_FOUND', { promotionCode });
  return promotion;
}

export async function publishPromotion(context, promotion) {
  const record = buildPromotionRecord(promotion, await loadReferences(context.db, [promotion]));
  return context.db.runTransaction(async (transaction) => {
    const transactionContext = { ...context, db: transaction };
    await upsertPromotions(transaction, [record]);
    await enqueueOfferNotifications(transactionContext);
    return getPromotion(transactionContext, promotion.promotionCode);
  });
}
