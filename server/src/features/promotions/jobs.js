import { deletePromotionsEndedBefore } from './adminQueries.js';
import { getRetentionStartDate } from './service.js';

export function purgePromotions({ db, clock }) {
  return deletePromotionsEndedBefore(db, getRetentionStartDate(clock));
}
