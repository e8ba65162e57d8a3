const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

/**
 * Returns the wall clock of `store` at `instant`: `{ date: 'YYYY-MM-DD', time: 'HH:mm' }`.
 * It reads `store.utcOffsets`, an ascending array of `{ from, offsetMinutes }`, so that the phone
 * needs no time zone data.
 */
export function getStoreDateTime(store, instant) {
  const { offsetMinutes } =
    store.utcOffsets.findLast(({ from }) => new Date(from) <= instant) ?? store.utcOffsets[0];
  const isoString = new Date(instant.getTime() + offsetMinutes * MS_PER_MINUTE).toISOString();
  return { date: isoString.slice(0, 10), time: isoString.slice(11, 16) };
}

/** Returns the 'YYYY-MM-DD' date that is `dayCount` days after `date`. */
export function addCalendarDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the weekday of a 'YYYY-MM-DD' `date`, where 0 is Sunday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}
