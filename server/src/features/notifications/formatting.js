// The language of the app's text.
const LOCALE = 'en-GB';

const LIST_FORMAT = new Intl.ListFormat(LOCALE);
const DATE_FORMAT = new Intl.DateTimeFormat(LOCALE, {
  day: 'numeric',
  month: 'long',
  timeZone: 'UTC',
});

/** Formats a 'YYYY-MM-DD' `date` as, for example, "17 January". */
export function formatDate(date) {
  return DATE_FORMAT.format(new Date(date));
}

/** Joins the first `maxCount` of `texts` and counts the rest: "Milk, Eggs and 3 more". */
export function formatList(texts, maxCount) {
  const remainder = texts.length > maxCount ? [`${texts.length - maxCount} more`] : [];
  return LIST_FORMAT.format([...texts.slice(0, maxCount), ...remainder]);
}

export function createMoneyFormatter(currency) {
  return new Intl.NumberFormat(LOCALE, { style: 'currency', currency }).format;
}
