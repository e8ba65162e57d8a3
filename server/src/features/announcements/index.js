import { registerAnnouncementAdminRoutes } from './adminRoutes.js';
import { recallAnnouncement, sendAnnouncement } from './jobs.js';

export const announcementsFeature = {
  routes: [registerAnnouncementAdminRoutes],
  jobs: { recallAnnouncement, sendAnnouncement },
};
