import { addCalendarDays, getStoreDateTime } from '@bilberry/domain';
import { ApiError } from '../../errors/ApiError.js';
import { getUtcOffsets } from '../stores/utcOffsets.js';
import { findMostCommonTimezone, listPromotionsOnDate } from './queries.js';

const RETENTION_DAYS = 90;

/** Returns the date before which an ended promotion or flyer is deleted. */
export function getRetentionStartDate(clock) {
  return addCalendarDays(clock.now().toISOString().slice(0, 10), -RETENTION_DAYS);
}

/** Returns `{ storeIds, date, utcOffsets }`, where `date` is today in `timezone`. */
export function buildOfferScope({ storeIds, timezone }, now) {
  const utcOffsets = getUtcOffsets(timezone, now);
  return { storeIds, utcOffsets, date: getStoreDateTime({ utcOffsets }, now).date };
}

/** Returns the offer scope of `storeIds`, or of the whole chain if `storeIds` is null. */
export async function loadOfferScope({ db, clock }, storeIds) {
  const row = await findMostCommonTimezone(db, storeIds);
  if (storeIds && !row) throw new ApiError('STORE_NOT_FOUND');
  return buildOfferScope({ storeIds, timezone: row?.timezone ?? 'UTC' }, clock.now());
}

export async function getCurrentPromotions(context, { storeId }) {
  const scope = await loadOfferScope(context, storeId ? [storeId] : null);
  return { items: await listPromotionsOnDate(context.db, scope), utcOffsets: scope.utcOffsets };
}
