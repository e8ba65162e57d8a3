import { purgeSignInData } from './jobs.js';
import { registerAuthRoutes } from './routes.js';

export const authFeature = {
  routes: [registerAuthRoutes],
  jobs: { purgeSignInData },
  schedules: { purgeSignInData: '10 * * * *' },
};
