import { registerPromotionAdminRoutes } from './adminRoutes.js';
import { purgePromotions } from './jobs.js';
import { registerPromotionRoutes } from './routes.js';

export const promotionsFeature = {
  routes: [registerPromotionRoutes, registerPromotionAdminRoutes],
  jobs: { purgePromotions },
  schedules: { purgePromotions: '20 3 * * *' },
};
