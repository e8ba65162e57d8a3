import { deleteExpiredAttempts } from './queries.js';

export const attemptsFeature = {
  routes: [],
  jobs: { purgeAttempts: ({ db, clock }) => deleteExpiredAttempts(db, clock.now()) },
  schedules: { purgeAttempts: '5 * * * *' },
};
