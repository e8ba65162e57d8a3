import { parseDecimalCell, parseListCell } from '../../csv/cells.js';
import { ApiError } from '../../errors/ApiError.js';
import { EXTERNAL_CODE } from '../../http/schemas.js';
import { lockStores, saveStores } from './adminService.js';
import { parseHoursCell, parseSpecialHoursCell } from './hoursCells.js';
import { listStoresByCodes } from './queries.js';
import { STORE_INPUT } from './schemas.js';
import { normalizeStore, normalizeTimezone } from './validation.js';

const SCHEMAS = STORE_INPUT.properties;
// The field of each hours column. The index is the weekday.
const DAYS = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

function mergeOpeningHours(row, storedHours = []) {
  return DAYS.flatMap((day, weekday) =>
    day in row
      ? (row[day] ?? []).map((interval) => ({ weekday, ...interval }))
      : storedHours.filter((interval) => interval.weekday === weekday),
  );
}

function assertRequiredFields(store) {
  const parameter = STORE_INPUT.required.find((field) => (store[field] ?? null) === null);
  if (!parameter) return;
  const reason = store[parameter] === null ? 'must not be empty' : 'is required for a new store';
  const hint = parameter === 'timezone' ? ', unless the request has ?timezone=' : '';
  throw new ApiError('INVALID_REQUEST', { parameter, reason: `${reason}${hint}` });
}

async function saveStoreRows(context, { rows, mapRows, query }) {
  const fileTimezone = query.timezone && normalizeTimezone(query.timezone);
  await lockStores(context.db);
  const storeCodes = rows.map(({ storeCode }) => storeCode);
  const existingStores = await listStoresByCodes(context.db, storeCodes);
  const storesByCode = new Map(existingStores.map((store) => [store.storeCode, store]));

  const stores = mapRows((row) => {
    const existingStore = storesByCode.get(row.storeCode);
    const store = {
      ...existingStore,
      ...row,
      timezone: row.timezone ?? fileTimezone ?? existingStore?.timezone,
      openingHours: mergeOpeningHours(row, existingStore?.openingHours),
    };
    assertRequiredFields(store);
    return normalizeStore(store);
  });
  await saveStores(context, stores);
}

export const STORE_CSV_FORMAT = {
  url: '/admin/stores/import',
  summary: 'Import stores from a CSV file',
  queryProperties: { timezone: SCHEMAS.timezone },
  keyField: 'storeCode',
  columns: {
    storeCode: { name: 'Store code', isRequired: true, schema: EXTERNAL_CODE },
    name: { name: 'Business name', schema: SCHEMAS.name },
    address: { name: 'Address line 1', schema: SCHEMAS.address },
    city: { name: 'Locality', schema: SCHEMAS.city },
    postalCode: { name: 'Postal code', schema: SCHEMAS.postalCode },
    lat: { name: 'Latitude', parse: parseDecimalCell, schema: SCHEMAS.lat },
    lng: { name: 'Longitude', parse: parseDecimalCell, schema: SCHEMAS.lng },
    ...Object.fromEntries(
      DAYS.map((day) => [day, { name: `${day} hours`, parse: parseHoursCell }]),
    ),
    specialDays: {
      name: 'Special hours',
      parse: parseSpecialHoursCell,
      schema: SCHEMAS.specialDays,
    },
    timezone: { name: 'Time zone', schema: SCHEMAS.timezone },
    departments: { name: 'Departments', parse: parseListCell, schema: SCHEMAS.departments },
    services: { name: 'Services', parse: parseListCell, schema: SCHEMAS.services },
  },
  saveRows: saveStoreRows,
};
