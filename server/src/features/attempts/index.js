import { purgeAttempts } from './jobs.js';

export const attemptsFeature = {
  routes: [],
  jobs: { purgeAttempts },
  schedules: { purgeAttempts: '5 * * * *' },
};
