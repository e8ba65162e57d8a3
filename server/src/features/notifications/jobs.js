import { subHours } from 'date-fns/subHours';
import { deleteNotificationsBefore } from './queries.js';

const RETENTION_DAYS = 60;

export function purgeNotifications({ db, clock }) {
  return deleteNotificationsBefore(db, subHours(clock.now(), RETENTION_DAYS * 24));
}
