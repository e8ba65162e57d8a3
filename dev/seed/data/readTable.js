import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';

/** Returns the rows of the CSV file `fileName` in this directory, as objects. */
export function readTable(fileName) {
  return parse(readFileSync(new URL(fileName, import.meta.url)), { columns: true });
}
