import { sumAmounts } from '@bilberry/domain';
import { addHours } from 'date-fns/addHours';
import { subHours } from 'date-fns/subHours';
import { subMonths } from 'date-fns/subMonths';
import { ApiError } from '../../errors/ApiError.js';
import { findReceipt, listLineProducts, listMonthlyTotals, listReceipts } from './queries.js';

const RECENT_PERIOD_HOURS = 7 * 24;
const MAX_RECENT_RECEIPT_COUNT = 50;
const SUMMARY_MONTH_COUNT = 12;
const MAX_POS_CLOCK_SKEW_HOURS = 1;

function getCatalogueEan(line) {
  return line.normalizedEan ?? line.ean;
}

/** Adds `productId`, `productName` and `imageUrl` to each line whose EAN is in the catalogue. */
async function addLineProducts(db, receipts) {
  const eans = receipts.flatMap((receipt) => receipt.lines.map(getCatalogueEan)).filter(Boolean);
  if (eans.length === 0) return receipts;
  const products = await listLineProducts(db, eans);
  const productsByEan = new Map(products.map(({ ean, ...product }) => [ean, product]));
  return receipts.map((receipt) => ({
    ...receipt,
    lines: receipt.lines.map((line) => ({ ...line, ...productsByEan.get(getCatalogueEan(line)) })),
  }));
}

export async function getReceipt({ db }, { userId, purchaseId }) {
  const receipt = await findReceipt(db, { userId, purchaseId });
  if (!receipt) throw new ApiError('PURCHASE_NOT_FOUND', { purchaseId });
  const [receiptWithProducts] = await addLineProducts(db, [receipt]);
  return receiptWithProducts;
}

export async function getRecentReceipts({ db, clock }, userId) {
  const since = subHours(clock.now(), RECENT_PERIOD_HOURS);
  const receipts = await listReceipts(db, { userId, since, limit: MAX_RECENT_RECEIPT_COUNT });
  return addLineProducts(db, receipts);
}

function formatUtcMonth(instant) {
  return instant.toISOString().slice(0, 7);
}

/** Returns the 'YYYY-MM' months of the summary that ends with `lastMonth`, oldest first. */
function listSummaryMonths(lastMonth) {
  const [year, month] = lastMonth.split('-').map(Number);
  return Array.from({ length: SUMMARY_MONTH_COUNT }, (_, index) =>
    formatUtcMonth(new Date(Date.UTC(year, month - SUMMARY_MONTH_COUNT + index))),
  );
}

export async function getSpendingSummary({ db, clock }, userId) {
  const now = clock.now();
  const totals = await listMonthlyTotals(db, {
    userId,
    since: subMonths(now, SUMMARY_MONTH_COUNT + 1),
    until: addHours(now, MAX_POS_CLOCK_SKEW_HOURS),
  });

  // A store east of UTC can have a purchase in a month that has not yet begun in UTC.
  const utcMonth = formatUtcMonth(now);
  const lastMonth = totals.findLast(({ month }) => month > utcMonth)?.month ?? utcMonth;
  const months = listSummaryMonths(lastMonth).map(
    (month) =>
      totals.find((total) => total.month === month) ?? { month, amount: '0.00', discount: '0.00' },
  );
  return {
    amount: sumAmounts(months.map(({ amount }) => amount)),
    discount: sumAmounts(months.map(({ discount }) => discount)),
    months,
  };
}
