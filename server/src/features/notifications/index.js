import { subDays } from 'date-fns/subDays';
import { sendListNotifications } from './listService.js';
import { sendOfferNotifications } from './offerService.js';
import { deleteNotificationsBefore } from './queries.js';
import { registerInboxRoutes, registerPreferenceRoutes } from './routes.js';
import {
  scheduleFlyerNews,
  scheduleOfferNotifications,
  scheduleStoreNews,
} from './scheduleService.js';
import { sendStoreNews } from './storeNewsService.js';

const RETENTION_DAYS = 60;

export const notificationsFeature = {
  routes: [registerInboxRoutes, registerPreferenceRoutes],
  jobs: {
    scheduleFlyerNews,
    scheduleOfferNotifications,
    scheduleStoreNews,
    sendListNotifications,
    sendOfferNotifications,
    sendStoreNews,
    purgeNotifications: ({ db, clock }) =>
      deleteNotificationsBefore(db, subDays(clock.now(), RETENTION_DAYS)),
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
