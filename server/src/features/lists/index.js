import { registerInvitePageRoutes } from './invitePageRoutes.js';
import { purgeListData } from './jobs.js';
import { registerListRoutes } from './routes.js';
import { registerSharingRoutes } from './sharingRoutes.js';

export const listsFeature = {
  routes: [registerListRoutes, registerSharingRoutes, registerInvitePageRoutes],
  jobs: { purgeListData },
  schedules: { purgeListData: '25 * * * *' },
};
