import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
  parseDateCell,
  parseDecimalCell,
  parseDigitsCell,
  parseEanCell,
  parseIntegerCell,
  parseListCell,
  parseMoneyCell,
} from './cells.js';

for (const [parseCell, text, expected] of [
  [parseDigitsCell, '0042', '0042'],
  [parseDigitsCell, "'0042", '0042'],
  [parseDigitsCell, '="0042"', '0042'],
  [parseDigitsCell, '2990 0048 1726 6', '2990004817266'],
  [parseEanCell, '050000463916', '0050000463916'],
  [parseEanCell, '96385074.0', '96385074'],
  [parseDecimalCell, '-6,2592', -6.2592],
  [parseIntegerCell, '1,240', 1240],
  [parseIntegerCell, '1240.00', 1240],
  [parseMoneyCell, '1,5', '1.50'],
  [parseMoneyCell, '€2', '2.00'],
  [parseMoneyCell, '1.299,00 EUR', '1299.00'],
  [parseDateCell, '2027-01-31 00:00:00', '2027-01-31'],
  [parseDateCell, '1.2.2027', '2027-02-01'],
  [parseDateCell, '31/01/2027', '2027-01-31'],
  [parseDateCell, '31-Jan-27', '2027-01-31'],
  [parseListCell, 'Bakery; Deli, Florist,', ['Bakery', 'Deli', 'Florist']],
]) {
  test(`${parseCell.name} reads ${text}`, () => {
    assert.deepEqual(parseCell(text, 'field'), expected);
  });
}

for (const [parseCell, text, expectedReason] of [
  [parseDigitsCell, '8.19E+11', /spreadsheet converted it to scientific notation/],
  [parseDigitsCell, '8,19E+11', /spreadsheet converted it to scientific notation/],
  [parseEanCell, '50000463916', /removed its leading zeros/],
  [parseEanCell, '0050000463917', /check digit/],
  [parseDecimalCell, '47.226.191', /must be a number/],
  [parseIntegerCell, '12.5', /whole number/],
  [parseMoneyCell, '1,299', /at most 2 decimals/],
  [parseMoneyCell, '-1.00', /must be an amount/],
  [parseDateCell, '01/02/2027', /ambiguous: write 2027-02-01 or 2027-01-02/],
  [parseDateCell, '2027-02-30', /must be a date/],
]) {
  test(`${parseCell.name} rejects ${text} and names the cause`, () => {
    assert.throws(
      () => parseCell(text, 'field'),
      ({ details }) => expectedReason.test(details.reason),
    );
  });
}
