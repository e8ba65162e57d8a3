import { purgeOrderingTokens } from './jobs.js';
import { registerOrderingRoutes } from './routes.js';

export const orderingFeature = {
  routes: [registerOrderingRoutes],
  jobs: { purgeOrderingTokens },
  schedules: { purgeOrderingTokens: '40 * * * *' },
};
