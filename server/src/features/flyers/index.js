import { getRetentionStartDate } from '../promotions/service.js';
import { registerFlyerAdminRoutes } from './adminRoutes.js';
import { deleteFlyersEndedBefore } from './queries.js';
import { registerFlyerRoutes } from './routes.js';

function purgeFlyers({ db, clock }) {
  return deleteFlyersEndedBefore(db, getRetentionStartDate(clock));
}

export const flyersFeature = {
  routes: [registerFlyerRoutes, registerFlyerAdminRoutes],
  jobs: { purgeFlyers },
  schedules: { purgeFlyers: '25 3 * * *' },
};
