import { tzOffset, tzScan } from '@date-fns/tz';
import { addYears } from 'date-fns/addYears';

const offsetsByTimezone = new Map();

function computeUtcOffsets(timezone, utcDate) {
  const start = new Date(utcDate);
  const transitions = tzScan(timezone, { start, end: addYears(start, 1) });
  return [{ date: start, offset: tzOffset(timezone, start) }, ...transitions].map(
    ({ date, offset }) => ({ from: date.toISOString(), offsetMinutes: offset }),
  );
}

/**
 * Returns `[{ from, offsetMinutes }]`: the offset of `timezone` at the start of the UTC date of
 * `now`, then its transitions in the following year. The result is cached for that date.
 */
export function getUtcOffsets(timezone, now) {
  const utcDate = now.toISOString().slice(0, 10);
  if (offsetsByTimezone.get(timezone)?.utcDate !== utcDate) {
    offsetsByTimezone.set(timezone, { utcDate, utcOffsets: computeUtcOffsets(timezone, utcDate) });
  }
  return offsetsByTimezone.get(timezone).utcOffsets;
}

/** Returns `store` with the `utcOffsets` that the domain's store time functions read. */
export function addUtcOffsets(store, now) {
  return { ...store, utcOffsets: getUtcOffsets(store.timezone, now) };
}
