import { Readable } from 'node:stream';
import { acquireLock } from '../clients/database.js';
import { runInTransaction } from '../clients/transactions.js';
import { readHeader } from './header.js';
import { importBatch } from './importBatch.js';
import { assertLineLimits, MAX_ERROR_COUNT } from './limits.js';
import { createKeyTable, disablePlanCache } from './queries.js';
import { readRecords } from './records.js';
import { createRowParser } from './rows.js';

const MAX_BATCH_ROW_COUNT = 4000;
const MAX_BATCH_LENGTH = 200_000;

/** Rolls back the transaction of a dry run. */
class DryRunRollback extends Error {}

async function* readBatches(filePath, header) {
  let batch = [];
  let batchLength = 0;
  for await (const record of readRecords(filePath, header)) {
    batch.push(record);
    batchLength += record.length;
    if (batch.length === MAX_BATCH_ROW_COUNT || batchLength > MAX_BATCH_LENGTH) {
      yield batch;
      batch = [];
      batchLength = 0;
    }
  }
  yield batch;
}

/** Stores the valid rows of the CSV file at `filePath` in one transaction and returns the report. */
export async function importFile(context, { filePath, format, query }) {
  const header = await readHeader(filePath, format.columns);
  await assertLineLimits(filePath, header);

  const parseRow = createRowParser(header, format.columns);
  const report = { importedCount: 0, rejectedCount: 0, errors: [] };
  const ignoredColumns = header.cells.filter((cell, index) => cell && !header.fields[index]);
  if (ignoredColumns.length > 0) report.ignoredColumns = ignoredColumns;

  async function importBatches(transactionContext) {
    const { db } = transactionContext;
    // Two files that list the same keys in a different order would deadlock.
    await acquireLock(db, format.url);
    await disablePlanCache(db);
    await createKeyTable(db);
    // The stream reads the next batch while PostgreSQL stores the current one.
    for await (const records of Readable.from(readBatches(filePath, header))) {
      const errors = await importBatch(transactionContext, { records, parseRow, format, query });
      report.importedCount += records.length - errors.length;
      report.rejectedCount += errors.length;
      report.errors.push(...errors.slice(0, MAX_ERROR_COUNT - report.errors.length));
    }
    await format.finishImport?.(transactionContext);
    if (query.dryRun) throw new DryRunRollback();
  }

  await runInTransaction(context, importBatches).catch((error) => {
    if (!(error instanceof DryRunRollback)) throw error;
  });
  return report;
}
