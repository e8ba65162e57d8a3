import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { splitWords } from '@bilberry/domain';
import { parse } from 'csv-parse/sync';
import { maxBy } from 'es-toolkit/array';
import { attempt } from 'es-toolkit/util';
import { ApiError } from '../errors/ApiError.js';
import { PARSER_OPTIONS } from './records.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_BYTES = 64 * 1024;
const MAX_HEADER_LINE_NUMBER = 20;
const MAX_REPORTED_HEADER_LENGTH = 200;
const LINE_START = /(?<=\n|\r(?!\n))/;

/** "Image URL", "image_url" and "imageUrl" all give "imageurl". */
function normalizeColumnName(columnName) {
  return splitWords(columnName).join('');
}

/** Reads each of the first lines of `text` as a header, once with each delimiter. */
function listCandidates(text, columns) {
  const fieldsByName = new Map(
    Object.entries(columns).map(([field, { name }]) => [normalizeColumnName(name), field]),
  );
  const lines = text.split(LINE_START, MAX_HEADER_LINE_NUMBER);
  return lines.flatMap((line, lineIndex) => {
    if (!line.trim()) return [];
    const remainingText = lines.slice(lineIndex).join('');
    const byteOffset = Buffer.byteLength(lines.slice(0, lineIndex).join(''));
    return DELIMITERS.map((delimiter) => {
      const options = { ...PARSER_OPTIONS, delimiter, to: 1 };
      const [, records] = attempt(() => parse(remainingText, options));
      const cells = records?.[0] ?? [];
      const fields = cells.map((cell) => fieldsByName.get(normalizeColumnName(cell)));
      return { line, lineNumber: lineIndex + 1, byteOffset, delimiter, cells, fields };
    });
  });
}

function assertColumns({ line, fields }, columns) {
  const missingColumns = Object.entries(columns)
    .filter(([field, { isRequired }]) => isRequired && !fields.includes(field))
    .map(([, { name }]) => name);
  if (missingColumns.length > 0) {
    const header = line.trim().slice(0, MAX_REPORTED_HEADER_LENGTH);
    throw new ApiError('CSV_MISSING_COLUMNS', { missingColumns, header });
  }
  const duplicateField = fields.find((field, index) => field && fields.indexOf(field) < index);
  if (duplicateField) {
    throw new ApiError('CSV_DUPLICATE_COLUMN', { columnName: columns[duplicateField].name });
  }
}

/**
 * Finds the header: the line and delimiter that name the most `columns`. That skips a title or a
 * `sep=` line. In the result, `fields` has the field of each of `cells`, or undefined.
 */
export async function readHeader(filePath, columns) {
  const bytes = await buffer(createReadStream(filePath, { end: MAX_HEADER_BYTES }));
  const candidates = listCandidates(bytes.toString(), columns);
  if (candidates.length === 0) throw new ApiError('CSV_EMPTY');

  const header = maxBy(candidates, ({ fields }) => fields.filter(Boolean).length);
  assertColumns(header, columns);
  return header;
}
