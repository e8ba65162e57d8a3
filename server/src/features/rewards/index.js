import { registerRewardAdminRoutes } from './adminRoutes.js';
import { registerRewardPosRoutes } from './posRoutes.js';
import { registerRewardRoutes } from './routes.js';
import { expireRedemptions } from './settlementService.js';

export const rewardsFeature = {
  routes: [registerRewardRoutes, registerRewardPosRoutes, registerRewardAdminRoutes],
  jobs: { expireRedemptions },
  schedules: { expireRedemptions: '*/5 * * * *' },
};
