const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;

/**
 * Returns the wall clock of `store` at `instant`: `{ date: 'YYYY-MM-DD', time: 'HH:mm' }`.
 * It reads `store.utcOffsets`, an ascending array of `{ from, offsetMinutes }`, so that the phone
 * needs no time zone data.
 */
export function getStoreDateTime(store, instant) {
  const { offsetMinutes } =
    store.utcOffsets.findLast(({ from }) => Date.parse(from) <= instant.getTime()) ??
    store.utcOffsets[0];
  const isoString = new Date(instant.getTime() + offsetMinutes * MS_PER_MINUTE).toISOString();
  return { date: isoString.slice(0, 10), time: isoString.slice(11, 16) };
}

/**
 * Returns the instant at which the wall clock of `store` shows `date` and `time`, which may be
 * '24:00'. A time that a transition skips is moved forward, and a repeated time is the later one.
 */
export function getStoreInstant(store, { date, time }) {
  const [hours, minutes] = time.split(':').map(Number);
  const wallClockMs = Date.parse(date) + (hours * 60 + minutes) * MS_PER_MINUTE;
  const toInstant = ({ offsetMinutes }) => new Date(wallClockMs - offsetMinutes * MS_PER_MINUTE);
  return toInstant(
    store.utcOffsets.findLast((offset) => new Date(offset.from) <= toInstant(offset)) ??
      store.utcOffsets[0],
  );
}

/** Returns the 'YYYY-MM-DD' date that is `dayCount` days after `date`. */
export function addCalendarDays(date, dayCount) {
  return new Date(Date.parse(date) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}

/** Returns the weekday of a 'YYYY-MM-DD' `date`, where 0 is Sunday. */
export function getWeekday(date) {
  return new Date(date).getUTCDay();
}
