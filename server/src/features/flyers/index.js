import { registerFlyerAdminRoutes } from './adminRoutes.js';
import { purgeFlyers } from './jobs.js';
import { registerFlyerRoutes } from './routes.js';

export const flyersFeature = {
  routes: [registerFlyerRoutes, registerFlyerAdminRoutes],
  jobs: { purgeFlyers },
  schedules: { purgeFlyers: '25 3 * * *' },
};
