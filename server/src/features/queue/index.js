import { registerQueueAdminRoutes } from './adminRoutes.js';
import { markMissedBookings, purgeQueueSlots } from './jobs.js';
import { registerQueuePosRoutes } from './posRoutes.js';
import { registerQueueRoutes } from './routes.js';

export const queueFeature = {
  routes: [registerQueueRoutes, registerQueueAdminRoutes, registerQueuePosRoutes],
  jobs: { markMissedBookings, purgeQueueSlots },
  schedules: { markMissedBookings: '*/5 * * * *', purgeQueueSlots: '35 3 * * *' },
};
