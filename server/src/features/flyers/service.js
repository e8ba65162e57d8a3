import { isOfferValid, resolveHotspots } from '@bilberry/domain';
import { ApiError } from '../../errors/ApiError.js';
import { listPromotionsByIdsOnDate } from '../promotions/queries.js';
import { buildOfferScope, loadOfferScope } from '../promotions/service.js';
import { findFlyer, listFlyersOnDate } from './queries.js';

/** Returns a FLYER_SUMMARY of each flyer that is valid today at `store`. */
export function listCurrentFlyers({ db, clock }, store) {
  const scope = buildOfferScope({ storeIds: [store.id], timezone: store.timezone }, clock.now());
  return listFlyersOnDate(db, scope);
}

export async function getCurrentFlyers(context, { storeId }) {
  const scope = await loadOfferScope(context, storeId ? [storeId] : null);
  return { items: await listFlyersOnDate(context.db, scope), utcOffsets: scope.utcOffsets };
}

/**
 * Returns a flyer that is valid today, with only the promotions and hotspots that are valid too:
 * at `storeId` or, without it, in all of the flyer's stores.
 */
export async function getCurrentFlyer(context, { flyerId, storeId }) {
  const flyer = await findFlyer(context.db, { flyerId, storeId });
  if (!flyer) throw new ApiError('FLYER_NOT_FOUND', { flyerId });
  const scope = await loadOfferScope(context, storeId ? [storeId] : flyer.storeIds);
  if (!isOfferValid(flyer, scope.date)) throw new ApiError('FLYER_NOT_FOUND', { flyerId });

  const { promotionIds } = flyer;
  const promotions = await listPromotionsByIdsOnDate(context.db, { ...scope, promotionIds });
  const pages = resolveHotspots(flyer.pages, promotions);
  return { ...flyer, pages, promotions, utcOffsets: scope.utcOffsets };
}
