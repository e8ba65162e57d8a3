import { subDays } from 'date-fns/subDays';
import { deleteFailedJobs, unlockOrphanedJobs } from '../../jobs/queries.js';
import { registerSystemRoutes } from './routes.js';

const FAILED_JOB_RETENTION_DAYS = 30;

export const systemFeature = {
  routes: [registerSystemRoutes],
  jobs: {
    purgeFailedJobs: ({ db, clock }) =>
      deleteFailedJobs(db, subDays(clock.now(), FAILED_JOB_RETENTION_DAYS)),
    unlockOrphanedJobs: ({ db }) => unlockOrphanedJobs(db),
  },
  schedules: {
    purgeFailedJobs: '45 3 * * *',
    // graphile-worker itself unlocks the jobs of a killed process only after four hours.
    unlockOrphanedJobs: '* * * * *',
  },
};
