import { createReadStream } from 'node:fs';
import { ApiError } from '../errors/ApiError.js';

export const MAX_MEGABYTES = 100;
export const MAX_ROW_COUNT = 1_000_000;
export const MAX_ROW_LENGTH = 128_000;
export const MAX_ERROR_COUNT = 10_000;
export const LINE_BREAKS = /\r\n|\r|\n/g;

// It leaves room for a spreadsheet that saves all 1,048,576 rows of its sheet, most of them blank.
const MAX_LINE_COUNT = 3 * MAX_ROW_COUNT;
const CELL_CONTENT = /[^\s,;|"]/;

export function assertByteCount(byteCount) {
  if (byteCount > MAX_MEGABYTES * 1024 * 1024) {
    throw new ApiError('CSV_TOO_LARGE', { maxMegabytes: MAX_MEGABYTES });
  }
}

/**
 * Refuses a file with too many rows or too long a line, before the parser spends time and memory
 * on it. Each line with content counts as a row.
 */
export async function assertLineLimits(filePath, header) {
  let lineNumber = header.lineNumber;
  let contentLineCount = 0;
  let partialLine = '';
  const chunks = createReadStream(filePath, { encoding: 'utf8', start: header.byteOffset });
  for await (const chunk of chunks) {
    const lines = (partialLine + chunk).split(LINE_BREAKS);
    partialLine = lines.pop();
    lineNumber += lines.length;
    contentLineCount += lines.filter((line) => CELL_CONTENT.test(line)).length;

    // The header is not a row, and the last row needs no line break.
    const rowCount = contentLineCount - 1 + Number(CELL_CONTENT.test(partialLine));
    if (rowCount > MAX_ROW_COUNT || lineNumber > MAX_LINE_COUNT) {
      throw new ApiError('CSV_TOO_MANY_ROWS', { maxRowCount: MAX_ROW_COUNT });
    }
    if (partialLine.length > MAX_ROW_LENGTH) {
      const cause = `is longer than ${MAX_ROW_LENGTH} characters`;
      throw new ApiError('CSV_MALFORMED', { lineNumber, cause });
    }
  }
}
