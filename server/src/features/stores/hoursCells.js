import { parseDateCell, parseListCell } from '../../csv/cells.js';
import { InvalidValueError } from '../../errors/InvalidValueError.js';
import { assertDayIntervals } from './validation.js';

const CLOSED = /^(x|closed)$/i;
const RANGE_SEPARATOR = /\s*(?:\p{Dash}|to)\s*/iu;
const TIME_24_HOUR = /^(?<hour>[01]?\d|2[0-3]|24(?=.00))[:.](?<minute>[0-5]\d)(:00)?$/;
const TIME_12_HOUR = /^(?<hour>0?[1-9]|1[0-2])([:.](?<minute>[0-5]\d))?\s*(?<period>[ap])m$/i;

function formatTime({ hour, minute = '00', period }) {
  const afternoonHours = period?.toLowerCase() === 'p' ? 12 : 0;
  const hourOfDay = period ? (Number(hour) % 12) + afternoonHours : hour;
  return `${String(hourOfDay).padStart(2, '0')}:${minute}`;
}

/** Both times must use the same clock, since "1:00-5:00 PM" could open at 01:00 or 13:00. */
function parseInterval(text, field) {
  const times = text.split(RANGE_SEPARATOR);
  const timePattern = [TIME_24_HOUR, TIME_12_HOUR].find((pattern) =>
    times.every((time) => pattern.test(time)),
  );
  if (times.length !== 2 || !timePattern || text.startsWith('24')) {
    throw new InvalidValueError(field, 'must be hours such as 08:00-20:00, or X for closed', text);
  }
  const [opens, closes] = times.map((time) => formatTime(timePattern.exec(time).groups));
  const isAllDay = opens === '00:00' && closes === '00:00';
  return { opens, closes: isAllDay ? '24:00' : closes };
}

/** Reads "08:00-12:30, 15:00-19:30" or "X" as an array of `{ opens, closes }`. */
export function parseHoursCell(text, field) {
  if (CLOSED.test(text)) return [];
  const intervals = parseListCell(text).map((range) => parseInterval(range, field));
  assertDayIntervals(intervals, field);
  return intervals;
}

/** Reads "2027-12-24: 08:00-14:00, 2027-12-25: x". Hours without a date continue the last one. */
export function parseSpecialHoursCell(text, field) {
  let date;
  return parseListCell(text).map((entry) => {
    const [, dateText, hours] = /^(?:([^:]{8,}):\s*)?(.*)$/s.exec(entry);
    if (dateText) date = parseDateCell(dateText.trim(), field);
    if (!date) {
      const requirement = 'must be dates with hours, such as 2027-12-24: 08:00-14:00';
      throw new InvalidValueError(field, requirement, entry);
    }
    if (CLOSED.test(hours)) return { date, closed: true };
    return { date, closed: false, ...parseInterval(hours, field) };
  });
}
