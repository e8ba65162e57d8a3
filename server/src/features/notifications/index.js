import { purgeNotifications } from './jobs.js';
import { sendListNotifications } from './listService.js';
import { sendOfferNotifications } from './offerService.js';
import { registerInboxRoutes, registerPreferenceRoutes } from './routes.js';
import {
  scheduleFlyerNews,
  scheduleOfferNotifications,
  scheduleStoreNews,
} from './scheduleService.js';
import { sendStoreNews } from './storeNewsService.js';

export const notificationsFeature = {
  routes: [registerInboxRoutes, registerPreferenceRoutes],
  jobs: {
    scheduleFlyerNews,
    scheduleOfferNotifications,
    scheduleStoreNews,
    sendListNotifications,
    sendOfferNotifications,
    sendStoreNews,
    purgeNotifications,
  },
  schedules: {
    // These keep a job enqueued for each store's next morning, for what becomes due on a later day.
    scheduleOfferNotifications: '20 2,22 * * *',
    scheduleStoreNews: '25 2,22 * * *',
    // Sends an edit that committed after the job of its batch had run.
    sendListNotifications: '*/5 * * * *',
    purgeNotifications: '30 * * * *',
  },
};
