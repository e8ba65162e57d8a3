import { deletePromotionsEndedBefore } from './adminQueries.js';
import { registerPromotionAdminRoutes } from './adminRoutes.js';
import { registerPromotionRoutes } from './routes.js';
import { getRetentionStartDate } from './service.js';

function purgePromotions({ db, clock }) {
  return deletePromotionsEndedBefore(db, getRetentionStartDate(clock));
}

export const promotionsFeature = {
  routes: [registerPromotionRoutes, registerPromotionAdminRoutes],
  jobs: { purgePromotions },
  schedules: { purgePromotions: '20 3 * * *' },
};
