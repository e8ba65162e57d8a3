import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';
import { addCalendarDays, getStoreDateTime, getStoreInstant, getWeekday } from './storeTime.js';

const STATUS_LOOKAHEAD_DAYS = 7;

function toSortedIntervals(entries) {
  const intervals = entries.map(({ opens, closes }) => ({ opens, closes }));
  return sortBy(intervals, ['opens']);
}

/** Returns the usual `[{ opens, closes }]` of `weekday`, where 0 is Sunday. */
export function getWeekdayIntervals(store, weekday) {
  return toSortedIntervals(store.openingHours.filter((entry) => entry.weekday === weekday));
}

/** Returns `{ date, isSpecial, intervals }`. A special day replaces the usual hours of its date. */
export function getDayHours(store, date) {
  const specialEntries = store.specialDays.filter((entry) => entry.date === date);
  if (specialEntries.length === 0) {
    return { date, isSpecial: false, intervals: getWeekdayIntervals(store, getWeekday(date)) };
  }
  const isClosed = specialEntries.some((entry) => entry.closed);
  return { date, isSpecial: true, intervals: isClosed ? [] : toSortedIntervals(specialEntries) };
}

/** Returns the `getDayHours` of each special day from `firstDate` on, in date order. */
export function listSpecialDayHours(store, firstDate) {
  const dates = store.specialDays.map(({ date }) => date).filter((date) => date >= firstDate);
  return uniq(dates)
    .sort()
    .map((date) => getDayHours(store, date));
}

function toPeriod(store, date, { opens, closes }) {
  const closingDate = closes <= opens ? addCalendarDays(date, 1) : date;
  return {
    start: getStoreInstant(store, { date, time: opens }),
    end: getStoreInstant(store, { date: closingDate, time: closes }),
  };
}

function mergePeriods(sortedPeriods) {
  const mergedPeriods = [];
  for (const period of sortedPeriods) {
    const previous = mergedPeriods.at(-1);
    if (!previous || period.start > previous.end) mergedPeriods.push({ ...period });
    else if (period.end > previous.end) previous.end = period.end;
  }
  return mergedPeriods;
}

/**
 * Returns the `{ start, end }` instants between which `store` is continuously open, from `firstDate`
 * to `lastDate`. It includes the day before `firstDate`, whose hours may run past midnight.
 */
export function listOpenPeriods(store, firstDate, lastDate) {
  const periods = [];
  let date = addCalendarDays(firstDate, -1);
  while (date <= lastDate) {
    for (const interval of getDayHours(store, date).intervals) {
      periods.push(toPeriod(store, date, interval));
    }
    date = addCalendarDays(date, 1);
  }
  return mergePeriods(periods);
}

/**
 * Returns the status of `store` at the Date `now`, in the store's time zone:
 * - `isOpen`, and `isSpecialDay` if a special day sets today's hours;
 * - if open, the Date `closesAt`, or null if the store stays open for the next 24 hours;
 * - if closed, `isClosedAllDay` and the Date `opensAt`, or null if that is over a week away.
 */
export function getOpeningStatus(store, now) {
  const { date: today, time } = getStoreDateTime(store, now);
  const { isSpecial: isSpecialDay, intervals } = getDayHours(store, today);
  const periods = listOpenPeriods(store, today, addCalendarDays(today, STATUS_LOOKAHEAD_DAYS));
  const period = periods.find(({ end }) => end > now);

  if (!period || period.start > now) {
    const isClosedAllDay = intervals.length === 0;
    return { isOpen: false, isSpecialDay, isClosedAllDay, opensAt: period?.start ?? null };
  }
  const sameTimeTomorrow = getStoreInstant(store, { date: addCalendarDays(today, 1), time });
  return {
    isOpen: true,
    isSpecialDay,
    closesAt: period.end < sameTimeTomorrow ? period.end : null,
  };
}
