// The rules beyond the schemas, for both the JSON route and the CSV import.

import { groupBy, sortBy, uniq } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { attempt } from 'es-toolkit/util';
import { InvalidValueError } from '../../errors/InvalidValueError.js';
import { MAX_INTERVALS_PER_DAY } from './schemas.js';

/** Returns `timezone` in its proper case. Abbreviations are refused: Intl reads BST as Dhaka. */
export const normalizeTimezone = memoize((timezone) => {
  const [, formatter] = attempt(() => new Intl.DateTimeFormat('en', { timeZone: timezone }));
  if (!formatter || !/\/|^UTC$/i.test(timezone)) {
    const requirement = 'must be an IANA time zone such as Europe/Rome';
    throw new InvalidValueError('timezone', requirement, timezone);
  }
  // Intl also replaces some current names with old ones, such as Europe/Kyiv with Europe/Kiev.
  const resolvedTimezone = formatter.resolvedOptions().timeZone;
  return resolvedTimezone.toLowerCase() === timezone.toLowerCase() ? resolvedTimezone : timezone;
});

/** Throws unless `intervals`, each `{ opens, closes }`, can be the hours of one day. */
export function assertDayIntervals(intervals, parameter) {
  function rejectIntervals(requirement) {
    const ranges = intervals.map(({ opens, closes }) => `${opens}-${closes}`);
    throw new InvalidValueError(parameter, requirement, ranges.join(', '));
  }

  if (intervals.length > MAX_INTERVALS_PER_DAY) {
    rejectIntervals(`must have at most ${MAX_INTERVALS_PER_DAY} intervals a day`);
  }
  sortBy(intervals, ['opens']).forEach(({ opens, closes }, index, sortedIntervals) => {
    if (opens === closes) {
      rejectIntervals('must not open and close at the same time (all day is 00:00-24:00)');
    }
    const nextInterval = sortedIntervals[index + 1];
    const isOvernight = closes < opens;
    if (nextInterval && (isOvernight || closes > nextInterval.opens)) {
      rejectIntervals('must not have overlapping intervals');
    }
  });
}

function assertSpecialDate(entries) {
  const { date } = entries[0];
  if (entries.some(({ closed }) => closed)) {
    if (entries.length === 1 && !entries[0].opens && !entries[0].closes) return;
    const requirement = 'must list a closed date once and without hours';
    throw new InvalidValueError('specialDays', requirement, date);
  }
  if (entries.some(({ opens, closes }) => !opens || !closes)) {
    const requirement = 'must have both opens and closes for a date that is not closed';
    throw new InvalidValueError('specialDays', requirement, date);
  }
  assertDayIntervals(entries, 'specialDays');
}

/** Returns `entry` with its times as HH:mm, and without those that are null. */
function normalizeTimes(entry) {
  return { ...entry, opens: entry.opens?.slice(0, 5), closes: entry.closes?.slice(0, 5) };
}

export function normalizeLabels(labels) {
  return uniq(labels.map((label) => label.trim()));
}

/** Returns `store` trimmed and with its hours in order, or throws INVALID_REQUEST. */
export function normalizeStore(store) {
  const openingHours = sortBy(store.openingHours.map(normalizeTimes), ['weekday', 'opens']);
  const specialDays = sortBy(store.specialDays?.map(normalizeTimes) ?? [], ['date', 'opens']);
  for (const intervals of Object.values(groupBy(openingHours, ({ weekday }) => weekday))) {
    assertDayIntervals(intervals, 'openingHours');
  }
  Object.values(groupBy(specialDays, ({ date }) => date)).forEach(assertSpecialDate);

  return {
    storeCode: store.storeCode,
    name: store.name.trim(),
    address: store.address.trim(),
    city: store.city.trim(),
    postalCode: store.postalCode?.trim() || null,
    lat: store.lat,
    lng: store.lng,
    timezone: normalizeTimezone(store.timezone),
    departments: normalizeLabels(store.departments ?? []),
    services: normalizeLabels(store.services ?? []),
    openingHours,
    specialDays,
  };
}

/** Returns the ids of `storeCodes`, or undefined for every store. Throws for an unknown code. */
export function resolveStoreIds(storeCodes, storeIdsByCode) {
  return storeCodes?.map((storeCode) => {
    if (storeIdsByCode.has(storeCode)) return storeIdsByCode.get(storeCode);
    const requirement = 'must have only codes of published stores';
    throw new InvalidValueError('storeCodes', requirement, storeCode);
  });
}
