import { addCalendarDays } from '@bilberry/domain';
import { formatCalendarDate } from '../../utils/formatting';

const DAYS_PER_WEEK = 7;

/** Returns, for example, "Ends today", "Until Sunday" or "Until 24 Jan". */
export function formatValidity({ validTo }, today) {
  if (validTo === today) return 'Ends today';
  if (validTo === addCalendarDays(today, 1)) return 'Ends tomorrow';
  const isWithinWeek = validTo < addCalendarDays(today, DAYS_PER_WEEK);
  return `Until ${formatCalendarDate(validTo, isWithinWeek ? 'weekday' : 'dayMonth')}`;
}

/** Returns the accessible name of a promotion, such as "Avocado, €0.99, was €1.49". */
export function describePromotion({ label, price, wasPrice }, formatMoney) {
  const description = `${label}, ${formatMoney(price)}`;
  return wasPrice ? `${description}, was ${formatMoney(wasPrice)}` : description;
}
