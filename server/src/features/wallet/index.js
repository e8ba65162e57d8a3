import { registerCardRoutes } from './cardRoutes.js';
import { detachPaymentMethod, purgePayTokens } from './jobs.js';
import { registerPayTokenRoutes } from './payTokenRoutes.js';

export const walletFeature = {
  routes: [registerCardRoutes, registerPayTokenRoutes],
  jobs: { detachPaymentMethod, purgePayTokens },
  schedules: { purgePayTokens: '35 * * * *' },
};
