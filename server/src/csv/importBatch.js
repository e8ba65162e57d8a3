import { ApiError } from '../errors/ApiError.js';
import { InvalidValueError } from '../errors/InvalidValueError.js';
import { insertKeys, listKeyLines } from './queries.js';

function describeRowError(error, columns) {
  const { parameter, reason } = error.details ?? {};
  const columnName = columns[parameter?.split('.')[0]]?.name ?? null;
  return { columnName, message: reason ? `${columnName ?? parameter} ${reason}` : error.message };
}

/** Returns a function that throws for an entry whose key an earlier line of the file has. */
async function createDuplicateCheck(db, { entries, keyField }) {
  const keys = entries.map(({ row }) => row[keyField]);
  const lineNumbers = entries.map(({ lineNumber }) => lineNumber);
  const newKeyCount = await insertKeys(db, { keys, lineNumbers });
  const keyLines = newKeyCount < keys.length ? await listKeyLines(db, keys) : [];
  const firstLineNumbers = new Map(keyLines.map(({ key, lineNumber }) => [key, lineNumber]));

  return function rejectDuplicate(entry) {
    const key = entry.row[keyField];
    const firstLineNumber = firstLineNumbers.get(key) ?? entry.lineNumber;
    if (firstLineNumber === entry.lineNumber) return entry;
    throw new InvalidValueError(
      keyField,
      `must not be a duplicate of line ${firstLineNumber}`,
      key,
    );
  };
}

/** Saves the valid `records` and returns an error for each of the others. */
export async function importBatch(context, { records, parseRow, format, query }) {
  const { columns, keyField, saveRows } = format;
  const errors = [];

  /** Maps `items`, and records an error in place of each for which `convert` throws an ApiError. */
  function mapValidItems(items, convert) {
    return items.flatMap((item) => {
      try {
        return [convert(item)];
      } catch (error) {
        if (!(error instanceof ApiError)) throw error;
        errors.push({ lineNumber: item.lineNumber, ...describeRowError(error, columns) });
        return [];
      }
    });
  }

  const entries = mapValidItems(records, ({ lineNumber, cells }) => ({
    lineNumber,
    row: parseRow(cells),
  }));
  const rejectDuplicate = await createDuplicateCheck(context.db, { entries, keyField });
  const uniqueEntries = mapValidItems(entries, rejectDuplicate);
  if (uniqueEntries.length > 0) {
    await saveRows(context, {
      rows: uniqueEntries.map(({ row }) => row),
      mapRows: (convertRow) => mapValidItems(uniqueEntries, ({ row }) => convertRow(row)),
      query,
    });
  }
  return errors.sort((first, second) => first.lineNumber - second.lineNumber);
}
