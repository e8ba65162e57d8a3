import { addCalendarDays, getOpeningStatus, getStoreDateTime } from '@bilberry/domain';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { formatCalendarDate, formatClockTime, formatNumber } from '../../utils/formatting';

const CLOSING_SOON_MINUTES = 30;

/** Returns, for example, "450 m", "1.2 km" or "38 km". */
export function formatDistance(distanceKm) {
  const metres = Math.round(distanceKm * 100) * 10;
  if (metres < 1000) return `${metres} m`;
  return `${formatNumber(Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0)))} km`;
}

function formatClosingTime(time) {
  return time === '24:00' || time === '00:00' ? 'midnight' : formatClockTime(time);
}

function formatInterval({ opens, closes }) {
  if (opens === '00:00' && (closes === '24:00' || closes === opens)) return 'Open 24 hours';
  return `${formatClockTime(opens)} – ${formatClosingTime(closes)}`;
}

/** Formats the `[{ opens, closes }]` of one day, joined by `separator`. */
export function formatIntervals(intervals, separator) {
  return intervals.map(formatInterval).join(separator) || 'Closed';
}

function formatNextOpening(store, opensAt, now) {
  const today = getStoreDateTime(store, now).date;
  const { date, time } = getStoreDateTime(store, opensAt);
  if (date === today) return formatClockTime(time);
  if (date === addCalendarDays(today, 1)) return `tomorrow ${formatClockTime(time)}`;
  return formatCalendarDate(date, 'weekdayDayMonth');
}

/** Returns the `{ label, tone }` of the Badge that says whether `store` is open at `now`. */
export function describeOpeningStatus(store, now) {
  const { isOpen, isSpecialDay, isClosedAllDay, opensAt, closesAt } = getOpeningStatus(store, now);
  if (isOpen) {
    if (!closesAt) return { label: 'Open 24 hours', tone: 'success' };
    const isClosingSoon = differenceInMinutes(closesAt, now) < CLOSING_SOON_MINUTES;
    return {
      label: `Open · closes ${formatClosingTime(getStoreDateTime(store, closesAt).time)}`,
      tone: isSpecialDay || isClosingSoon ? 'warning' : 'success',
    };
  }
  const tone = isSpecialDay ? 'warning' : 'error';
  if (isClosedAllDay) return { label: 'Closed today', tone };
  if (!opensAt) return { label: 'Closed', tone };
  return { label: `Closed · opens ${formatNextOpening(store, opensAt, now)}`, tone };
}
