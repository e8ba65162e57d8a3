import { normalizeEan, normalizeTags } from '@bilberry/domain';
import { uniq } from 'es-toolkit/array';
import { runInTransaction } from '../../clients/transactions.js';
import { enqueueOfferNotifications } from '../notifications/triggerService.js';
import { listProductsByEans } from '../products/queries.js';
import { findStoreIdsByCode } from '../stores/queries.js';
import { resolveStoreIds } from '../stores/validation.js';
import { findPromotionByCode, upsertPromotions } from './adminQueries.js';
import { assertPrices, assertValidityPeriod, resolveProductId } from './validation.js';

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

export async function publishPromotion(context, promotion) {
  const record = buildPromotionRecord(promotion, await loadReferences(context.db, [promotion]));
  return runInTransaction(context, async (transactionContext) => {
    const { db } = transactionContext;
    await upsertPromotions(db, [record]);
    await enqueueOfferNotifications(transactionContext);
    return findPromotionByCode(db, promotion.promotionCode);
  });
}
