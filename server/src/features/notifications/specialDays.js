import { addCalendarDays, listSpecialDayHours } from '@bilberry/domain';

const LEAD_DAYS = 14;

// Days up to this far ahead join a message that is due, so that Christmas makes one message.
const HORIZON_DAYS = 28;

function describeHours(intervals) {
  if (intervals.length === 0) return 'closed';
  return `open ${intervals.map(({ opens, closes }) => `${opens}–${closes}`).join(' and ')}`;
}

/** Returns the text of the special hours of `store` by date, from `today` to the horizon. */
export function getUpcomingSpecialHours(store, today) {
  const lastDate = addCalendarDays(today, HORIZON_DAYS);
  const days = listSpecialDayHours(store, today).filter(({ date }) => date <= lastDate);
  return Object.fromEntries(days.map(({ date, intervals }) => [date, describeHours(intervals)]));
}

/** Returns the dates whose hours differ from `sentHours`, or none until the first of them is due. */
export function getDueDates({ upcomingHours, sentHours, today }) {
  const dates = Object.keys(upcomingHours).filter(
    (date) => upcomingHours[date] !== sentHours[date],
  );
  return dates.some((date) => date <= addCalendarDays(today, LEAD_DAYS)) ? dates : [];
}
