import { addCalendarDays, getStoreDateTime } from '@bilberry/domain';
import { loadCachedValue } from '../../cache/catalogueCache.js';
import { ApiError } from '../../errors/ApiError.js';
import { getUtcOffsets } from '../stores/utcOffsets.js';
import {
  findChainTimezone,
  findMostCommonTimezone,
  listChainAndLocalPromotions,
  listLocalPromotionIds,
} from './queries.js';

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

async function getOfferTimezone(db, storeIds) {
  if (!storeIds) return loadCachedValue(db, 'chainTimezone', () => findChainTimezone(db));
  const row = await findMostCommonTimezone(db, storeIds);
  if (!row) throw new ApiError('STORE_NOT_FOUND');
  return row.timezone;
}

/** Returns the offer scope of `storeIds`, or of the whole chain if `storeIds` is null. */
export async function loadOfferScope({ db, clock }, storeIds) {
  return buildOfferScope({ storeIds, timezone: await getOfferTimezone(db, storeIds) }, clock.now());
}

/** Returns what decides a store's current promotions. Stores with the same offers get equal values. */
export async function getPromotionSelection(context, { storeId }) {
  const { date, utcOffsets, storeIds } = await loadOfferScope(context, storeId ? [storeId] : null);
  const localPromotionIds = storeIds
    ? await listLocalPromotionIds(context.db, { date, storeIds })
    : [];
  return { date, utcOffsets, localPromotionIds };
}

export async function getSelectedPromotions({ db }, selection) {
  return {
    items: await listChainAndLocalPromotions(db, selection),
    utcOffsets: selection.utcOffsets,
  };
}
