import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream';
import { CsvError, parse } from 'csv-parse';
import { parse as parseSync } from 'csv-parse/sync';
import { noop } from 'es-toolkit/function';
import { ApiError } from '../errors/ApiError.js';
import { LINE_BREAKS, MAX_ROW_LENGTH } from './limits.js';

export const PARSER_OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  ltrim: true,
  max_record_size: MAX_ROW_LENGTH,
  relax_column_count: true,
  // Accepts a quote inside an unquoted cell, as in: Pizza 12".
  relax_quotes: true,
  skip_empty_lines: true,
};

// With relax_quotes, a quoted cell keeps its quotes if a space precedes the next delimiter.
const PADDED_QUOTED_CELL = /^"(.*)"\s+$/;

function countLineBreaks(text) {
  return text.match(LINE_BREAKS)?.length ?? 0;
}

/** Yields `{ lineNumber, cells, length }` for each record below `header` that is not blank. */
export async function* readRecords(filePath, header) {
  const options = { ...PARSER_OPTIONS, delimiter: header.delimiter };
  // The parser's own line count takes a CRLF inside quotes for two lines.
  let nextLineNumber = header.lineNumber;

  function convertRecord({ record, raw }) {
    const leadingSpace = raw.slice(0, raw.length - raw.trimStart().length);
    const lineNumber = nextLineNumber + countLineBreaks(leadingSpace);
    // A stray quote would merge the following rows into one cell, so this throws for one.
    if (countLineBreaks(raw.trim()) > 0) parseSync(raw, { ...options, relax_quotes: false });
    nextLineNumber += countLineBreaks(raw);

    const cells = record.map((cell) => cell.replace(PADDED_QUOTED_CELL, '$1').trim());
    const isData = lineNumber > header.lineNumber && cells.some(Boolean);
    return isData ? { lineNumber, cells, length: raw.length } : null;
  }

  try {
    // The loop over the parser receives the errors of both streams.
    yield* pipeline(
      createReadStream(filePath, { start: header.byteOffset }),
      parse({ ...options, raw: true, on_record: convertRecord }),
      noop,
    );
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const cause =
      error.code === 'CSV_MAX_RECORD_SIZE'
        ? `is longer than ${MAX_ROW_LENGTH} characters, or has a quote (") that is not closed`
        : 'has a quote (") that is not closed';
    throw new ApiError('CSV_MALFORMED', { lineNumber: nextLineNumber, cause });
  }
}
