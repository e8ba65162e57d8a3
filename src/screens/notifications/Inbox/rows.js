import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatInstant } from '../../../utils/formatting';

const SECTIONS = [
  { title: 'Today', maxAgeDays: 0, timeStyle: 'time' },
  { title: 'Yesterday', maxAgeDays: 1, timeStyle: 'time' },
  { title: 'Earlier', maxAgeDays: Infinity, timeStyle: 'weekdayDayMonth' },
];

/** Returns a list row per notification, with its section and its position in that section. */
export function buildRows(notifications, now) {
  const sections = notifications.map(({ createdAt }) =>
    SECTIONS.find(({ maxAgeDays }) => differenceInCalendarDays(now, createdAt) <= maxAgeDays),
  );
  return notifications.map((notification, index) => ({
    notification,
    sectionTitle: sections[index].title,
    timeLabel: formatInstant(notification.createdAt, sections[index].timeStyle),
    isFirst: sections[index] !== sections[index - 1],
    isLast: sections[index] !== sections[index + 1],
  }));
}
