import { parseDateCell, parseEanCell, parseListCell, parseMoneyCell } from '../../csv/cells.js';
import { EXTERNAL_CODE } from '../../http/schemas.js';
import { enqueueOfferNotifications } from '../notifications/triggerService.js';
import { listPromotionsByCodes, upsertPromotions } from './adminQueries.js';
import { buildPromotionRecord, loadReferences } from './adminService.js';
import { PROMOTION_INPUT } from './schemas.js';

const SCHEMAS = PROMOTION_INPUT.properties;

async function savePromotionRows({ db }, { rows, mapRows }) {
  const promotionCodes = rows.map((row) => row.promotionCode);
  const storedPromotions = await listPromotionsByCodes(db, promotionCodes);
  const storedByCode = new Map(storedPromotions.map((stored) => [stored.promotionCode, stored]));
  const mergeRow = (row) => ({ ...storedByCode.get(row.promotionCode), ...row });

  const references = await loadReferences(db, rows.map(mergeRow));
  const records = mapRows((row) => buildPromotionRecord(mergeRow(row), references));
  await upsertPromotions(db, records);
}

function defineColumn(name, options) {
  return { name, schema: SCHEMAS[name], ...options };
}

export const PROMOTION_CSV_FORMAT = {
  url: '/admin/promotions/import',
  summary: 'Import promotions from a CSV file',
  keyField: 'promotionCode',
  columns: {
    promotionCode: { name: 'promotionCode', isRequired: true, schema: EXTERNAL_CODE },
    label: defineColumn('label', { isRequired: true }),
    price: defineColumn('price', { isRequired: true, parse: parseMoneyCell }),
    validFrom: defineColumn('validFrom', { isRequired: true, parse: parseDateCell }),
    validTo: defineColumn('validTo', { isRequired: true, parse: parseDateCell }),
    wasPrice: defineColumn('wasPrice', { parse: parseMoneyCell }),
    ean: defineColumn('ean', { parse: parseEanCell }),
    storeCodes: defineColumn('storeCodes', { parse: parseListCell }),
    tags: defineColumn('tags', { parse: parseListCell }),
  },
  saveRows: savePromotionRows,
  finishImport: enqueueOfferNotifications,
};
