// Constructing an Intl formatter is slow on Hermes, so each one is created once.
const NUMBER_FORMAT = new Intl.NumberFormat();

const HAS_24_HOUR_CLOCK = new Intl.DateTimeFormat(undefined, { hour: 'numeric' })
  .format(new Date(2000, 0, 1, 13))
  .includes('13');

const DATE_STYLES = {
  // "08:00" or "8:00 am".
  time: { hour: HAS_24_HOUR_CLOCK ? '2-digit' : 'numeric', minute: '2-digit' },
  weekday: { weekday: 'long' },
  dayMonth: { day: 'numeric', month: 'short' },
  weekdayDayMonth: { weekday: 'short', day: 'numeric', month: 'short' },
  date: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
};

const formatters = new Map();

function getFormatter(key, createFormatter) {
  if (!formatters.has(key)) formatters.set(key, createFormatter());
  return formatters.get(key);
}

function formatInTimeZone(instant, style, timeZone) {
  const formatter = getFormatter(
    `${style}:${timeZone}`,
    () => new Intl.DateTimeFormat(undefined, { ...DATE_STYLES[style], timeZone }),
  );
  return formatter.format(new Date(instant));
}

export function formatNumber(number) {
  return NUMBER_FORMAT.format(number);
}

/** Returns, for example, "1 item" or "1,240 points". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${Math.abs(count) === 1 ? singular : plural}`;
}

/** Formats the decimal string `amount`, without a symbol if `currency` is undefined. */
export function formatMoney(amount, currency) {
  const options = currency ? { style: 'currency', currency } : { minimumFractionDigits: 2 };
  return getFormatter(`money:${currency}`, () => new Intl.NumberFormat(undefined, options)).format(
    Number(amount),
  );
}

/** Formats a Date or ISO `instant` in the phone's time zone. `style` is a key of DATE_STYLES. */
export function formatInstant(instant, style) {
  return formatInTimeZone(instant, style);
}

/** Formats a 'YYYY-MM-DD' `date`, which has no time zone. `style` is a key of DATE_STYLES. */
export function formatCalendarDate(date, style) {
  return formatInTimeZone(date, style, 'UTC');
}

/** Formats an 'HH:mm' wall clock `time`, which has no time zone. */
export function formatClockTime(time) {
  return formatInTimeZone(`2000-01-01T${time}:00Z`, 'time', 'UTC');
}

/** Returns a stored `tag` such as 'gluten-free' with a capital letter. */
export function formatTag(tag) {
  return tag.charAt(0).toUpperCase() + tag.slice(1);
}
