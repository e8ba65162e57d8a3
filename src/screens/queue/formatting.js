import { getSlotEnd } from '@bilberry/domain';
import { formatCalendarDate, formatClockTime } from '../../utils/formatting';

/** Returns, for example, "Mon 11 Jan at 11:15", for a slot or a booking. */
export function formatSlotStart({ date, time }) {
  return `${formatCalendarDate(date, 'weekdayDayMonth')} at ${formatClockTime(time)}`;
}

/** Returns, for example, "11:15 – 11:30", for a slot or a booking. */
export function formatSlotRange({ date, time }) {
  const endTime = getSlotEnd(`${date}T${time}:00Z`).toISOString().slice(11, 16);
  return `${formatClockTime(time)} – ${formatClockTime(endTime)}`;
}
