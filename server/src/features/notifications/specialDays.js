import { addCalendarDays, getDayHours } from '@bilberry/domain';

const LEAD_DAYS = 14;

// Days up to this far ahead join a message that is due, so that Christmas makes one message.
const HORIZON_DAYS = 28;

function describeHours({ isSpecial, intervals }) {
  if (!isSpecial) return 'usual hours';
  if (intervals.length === 0) return 'closed';
  return `open ${intervals.map(({ opens, closes }) => `${opens}–${closes}`).join(' and ')}`;
}

/**
 * Returns the text of the special hours of `store` by date, from `today` to the horizon. A date of
 * `sentHours` that is no longer special has its usual hours, so that the earlier message is corrected.
 */
export function getUpcomingSpecialHours(store, { sentHours, today }) {
  const lastDate = addCalendarDays(today, HORIZON_DAYS);
  const dates = [...Object.keys(sentHours), ...store.specialDays.map(({ date }) => date)]
    .filter((date) => date >= today && date <= lastDate)
    .sort();
  return Object.fromEntries(dates.map((date) => [date, describeHours(getDayHours(store, date))]));
}

/** Returns the dates whose hours differ from `sentHours`, or none until the first of them is due. */
export function getDueDates({ upcomingHours, sentHours, today }) {
  const dates = Object.keys(upcomingHours).filter(
    (date) => upcomingHours[date] !== sentHours[date],
  );
  return dates.some((date) => date <= addCalendarDays(today, LEAD_DAYS)) ? dates : [];
}
