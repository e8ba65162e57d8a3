import { ApiError } from '../../errors/ApiError.js';
import { enqueueFlyerNotifications } from '../notifications/triggerService.js';
import { findPromotionIdsByCode, findStoreIdsByCode } from '../promotions/adminQueries.js';
import { findOfferViolation } from '../promotions/validation.js';
import { upsertFlyer } from './queries.js';

// Allows for coordinates that were rounded to two decimal places.
const MAX_HOTSPOT_EDGE = 1.01;

function findHotspotViolation({ x, y, w, h, promotionCode, path }, promotionIdsByCode) {
  if (x + w > MAX_HOTSPOT_EDGE || y + h > MAX_HOTSPOT_EDGE) {
    const reason = `must have x + w and y + h of at most 1, received x ${x}, y ${y}, w ${w}, h ${h}`;
    return { parameter: path, reason };
  }
  if (!promotionIdsByCode.has(promotionCode)) {
    const reason = `must be the code of a published promotion, received ${promotionCode}`;
    return { parameter: `${path}.promotionCode`, reason };
  }
  return undefined;
}

/** Returns the hotspots of all `pages`, each with its `path` in the request body. */
function listHotspots(pages) {
  return pages.flatMap((page, pageIndex) =>
    page.hotspots.map((hotspot, index) => ({
      ...hotspot,
      path: `pages.${pageIndex}.hotspots.${index}`,
    })),
  );
}

function buildFlyerRecord(flyer, { storeIdsByCode, promotionIdsByCode }) {
  const addPromotionId = (hotspot) => ({
    ...hotspot,
    promotionId: promotionIdsByCode.get(hotspot.promotionCode),
  });
  return {
    ...flyer,
    title: flyer.title.trim(),
    storeIds: flyer.storeCodes?.map((storeCode) => storeIdsByCode.get(storeCode)),
    pages: flyer.pages.map((page) => ({ ...page, hotspots: page.hotspots.map(addPromotionId) })),
    promotionIds: [...promotionIdsByCode.values()],
  };
}

export async function publishFlyer(context, flyer) {
  const { db } = context;
  const hotspots = listHotspots(flyer.pages);
  const promotionCodes = hotspots.map((hotspot) => hotspot.promotionCode);
  const promotionIdsByCode = await findPromotionIdsByCode(db, promotionCodes);
  const storeIdsByCode = await findStoreIdsByCode(db, flyer.storeCodes ?? []);
  const violation = [
    findOfferViolation(flyer, storeIdsByCode),
    ...hotspots.map((hotspot) => findHotspotViolation(hotspot, promotionIdsByCode)),
  ].find(Boolean);
  if (violation) throw new ApiError('INVALID_REQUEST', violation);

  const record = buildFlyerRecord(flyer, { storeIdsByCode, promotionIdsByCode });
  return db.runTransaction(async (transaction) => {
    const publishedFlyer = await upsertFlyer(transaction, record);
    await enqueueFlyerNotifications({ ...context, db: transaction }, publishedFlyer.id);
    return publishedFlyer;
  });
}
