import { runInTransaction } from '../../clients/transactions.js';
import { InvalidValueError } from '../../errors/InvalidValueError.js';
import { enqueueFlyerNotifications } from '../notifications/triggerService.js';
import { findPromotionIdsByCode } from '../promotions/adminQueries.js';
import { assertValidityPeriod } from '../promotions/validation.js';
import { findStoreIdsByCode } from '../stores/queries.js';
import { resolveStoreIds } from '../stores/validation.js';
import { upsertFlyer } from './queries.js';

// Allows for coordinates that were rounded to two decimal places.
const MAX_HOTSPOT_EDGE = 1.015;

/** Validates `hotspot`, which is at `path` in the request, and adds its `promotionId`. */
function buildHotspotRecord(hotspot, path, promotionIdsByCode) {
  const { x, y, w, h, promotionCode } = hotspot;
  if (x + w > MAX_HOTSPOT_EDGE || y + h > MAX_HOTSPOT_EDGE) {
    throw new InvalidValueError(path, 'must have x + w and y + h of at most 1', { x, y, w, h });
  }
  if (!promotionIdsByCode.has(promotionCode)) {
    const requirement = 'must be the code of a published promotion';
    throw new InvalidValueError(`${path}.promotionCode`, requirement, promotionCode);
  }
  return { ...hotspot, promotionId: promotionIdsByCode.get(promotionCode) };
}

async function buildFlyerRecord(db, { storeCodes, pages, ...flyer }) {
  assertValidityPeriod(flyer);
  const promotionCodes = pages.flatMap((page) =>
    page.hotspots.map((hotspot) => hotspot.promotionCode),
  );
  const promotionIdsByCode = await findPromotionIdsByCode(db, promotionCodes);
  return {
    ...flyer,
    title: flyer.title.trim(),
    storeIds: resolveStoreIds(storeCodes, await findStoreIdsByCode(db, storeCodes ?? [])),
    promotionIds: [...promotionIdsByCode.values()],
    pages: pages.map((page, pageIndex) => ({
      ...page,
      hotspots: page.hotspots.map((hotspot, index) =>
        buildHotspotRecord(hotspot, `pages.${pageIndex}.hotspots.${index}`, promotionIdsByCode),
      ),
    })),
  };
}

export async function publishFlyer(context, flyer) {
  const record = await buildFlyerRecord(context.db, flyer);
  return runInTransaction(context, async (transactionContext) => {
    const { db } = transactionContext;
    const publishedFlyer = await upsertFlyer(db, record);
    await enqueueFlyerNotifications(transactionContext, publishedFlyer.id);
    return publishedFlyer;
  });
}
