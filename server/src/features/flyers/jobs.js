import { getRetentionStartDate } from '../promotions/service.js';
import { deleteFlyersEndedBefore } from './queries.js';

export function purgeFlyers({ db, clock }) {
  return deleteFlyersEndedBefore(db, getRetentionStartDate(clock));
}
