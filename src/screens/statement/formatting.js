import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { formatCalendarDate } from '../../utils/formatting';

/** Formats a 'YYYY-MM-DD' `storeDate` as "Today", "Yesterday" or, for example, "Mon 4 Jan". */
export function formatPurchaseDay(storeDate) {
  const [year, month, day] = storeDate.split('-').map(Number);
  const localDate = new Date(year, month - 1, day);
  if (isToday(localDate)) return 'Today';
  if (isYesterday(localDate)) return 'Yesterday';
  return formatCalendarDate(storeDate, 'weekdayDayMonth');
}

/** Formats a 'YYYY-MM' `month`. `style` is 'month' or 'monthYear'. */
export function formatMonth(month, style) {
  return formatCalendarDate(`${month}-01`, style);
}
