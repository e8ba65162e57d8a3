import { deleteExpiredOrderingTokens } from './queries.js';
import { registerOrderingRoutes } from './routes.js';

export const orderingFeature = {
  routes: [registerOrderingRoutes],
  jobs: { purgeOrderingTokens: ({ db, clock }) => deleteExpiredOrderingTokens(db, clock.now()) },
  schedules: { purgeOrderingTokens: '40 * * * *' },
};
