// Each parser takes the text of a cell and its field, and returns a value or throws.

import { normalizeEan } from '@bilberry/domain';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { uniq } from 'es-toolkit/array';
import { LRUCache } from 'lru-cache';
import { InvalidValueError } from '../errors/InvalidValueError.js';

const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+?\d+$/i;
// A spreadsheet keeps leading zeros in '0123 and ="0123".
const TEXT_MARKERS = /^'|^="|"$/g;
const CURRENCY = /\p{Sc}|\b[A-Z]{3}\b/gu;
const MONEY = /^(\d+|[1-9]\d{0,2}(?:[.,'\s]\d{3})+(?=[.,]))(?:[.,](\d{1,2}))?$/;
const MIDNIGHT = /[ T]0?0:00(:00)?$/;
const DATE_FORMATS = [
  'yyyy-M-d',
  'yyyy/M/d',
  'd.M.yyyy',
  'd/M/yyyy',
  'M/d/yyyy',
  'd MMMM yyyy',
  'd-MMM-yyyy',
  'd-MMM-yy',
  'MMMM d, yyyy',
];
// It gives a two-digit year its century.
const REFERENCE_DATE = new Date(2050, 0, 1);
const MAX_CACHED_DATE_COUNT = 1000;

// Trying every format is slow, and the rows of a file share few dates.
const datesByText = new LRUCache({ max: MAX_CACHED_DATE_COUNT });

/** Reads a code of digits, such as a barcode or a card number, and keeps its leading zeros. */
export function parseDigitsCell(text, field) {
  if (SCIENTIFIC_NOTATION.test(text)) {
    const requirement =
      'lost digits when a spreadsheet converted it to scientific notation; format the column as Text and enter the codes again';
    throw new InvalidValueError(field, requirement, text);
  }
  const digits = text.replace(TEXT_MARKERS, '').replace(/(?<=\d)[\s-]|[.,]00?$/g, '');
  if (!/^\d+$/.test(digits)) throw new InvalidValueError(field, 'must have only digits', text);
  return digits;
}

/** Returns the normalised EAN. */
export function parseEanCell(text, field) {
  const digits = parseDigitsCell(text, field);
  const ean = normalizeEan(digits);
  if (ean) return ean;
  if ([8, 12, 13].includes(digits.length)) {
    throw new InvalidValueError(field, 'must end in a valid check digit', text);
  }
  const hint = normalizeEan(digits.padStart(13, '0'))
    ? ' (a spreadsheet may have removed its leading zeros)'
    : '';
  throw new InvalidValueError(field, `must have 8, 12 or 13 digits${hint}`, text);
}

/** Reads a number with a decimal point or a decimal comma, and no thousands separator. */
export function parseDecimalCell(text, field) {
  const decimal = text.replace(',', '.').replace('−', '-');
  if (!/^[+-]?\d*\.?\d+(E[+-]?\d+)?$/i.test(decimal)) {
    throw new InvalidValueError(field, 'must be a number such as 53.35 or 53,35', text);
  }
  return Number(decimal);
}

/** Reads a whole number, which may have thousands separators or a fraction of zero. */
export function parseIntegerCell(text, field) {
  const integer = text.replace(/[.,]00?$/, '');
  if (!/^-?(\d+|[1-9]\d{0,2}([.,'\s]\d{3})+)$/.test(integer)) {
    throw new InvalidValueError(field, 'must be a whole number', text);
  }
  return Number(integer.replace(/[^\d-]/g, ''));
}

/** Returns a decimal string such as "1299.50". "1,299" is ambiguous and is refused. */
export function parseMoneyCell(text, field) {
  const [, units, fraction = ''] = MONEY.exec(text.replace(CURRENCY, '').trim()) ?? [];
  if (!units) {
    const requirement = 'must be an amount with at most 2 decimals, such as 1.99 or 1,99';
    throw new InvalidValueError(field, requirement, text);
  }
  return `${units.replace(/\D/g, '')}.${fraction.padEnd(2, '0')}`;
}

function parseDate(text, field) {
  const dates = uniq(
    DATE_FORMATS.map((dateFormat) => parse(text.replace(MIDNIGHT, ''), dateFormat, REFERENCE_DATE))
      .filter((date) => date.getFullYear() >= 1900)
      .map((date) => format(date, 'yyyy-MM-dd')),
  );
  if (dates.length === 1) return dates[0];
  const requirement =
    dates.length === 0
      ? 'must be a date such as 2027-01-31'
      : `is ambiguous: write ${dates.join(' or ')}`;
  throw new InvalidValueError(field, requirement, text);
}

/** Returns a 'YYYY-MM-DD' date. "01/02/2027" is ambiguous and is refused. */
export function parseDateCell(text, field) {
  if (!datesByText.get(text)) datesByText.set(text, parseDate(text, field));
  return datesByText.get(text);
}

/** Splits a cell at commas, semicolons, vertical bars and line breaks. */
export function parseListCell(text) {
  return text
    .split(/[,;|\r\n]/)
    .map((item) => item.trim())
    .filter(Boolean);
}
