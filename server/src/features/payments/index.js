import { reconcilePayment, requeuePaymentJobs } from './jobs.js';
import { registerPaymentPosRoutes } from './posRoutes.js';
import { submitPaymentRefund } from './refundService.js';
import { registerPaymentRoutes } from './routes.js';

export const paymentsFeature = {
  routes: [registerPaymentRoutes, registerPaymentPosRoutes],
  jobs: { reconcilePayment, requeuePaymentJobs, submitPaymentRefund },
  schedules: { requeuePaymentJobs: '* * * * *' },
};
