export const IMPORT_ERRORS = {
  CSV_UNDECODABLE: {
    statusCode: 400,
    message: ({ charset }) =>
      `The file is not valid ${charset} text. Save it as "CSV UTF-8", or name its encoding, ` +
      'as in Content-Type: text/csv; charset=windows-1252 (or charset=utf-16le).',
  },
  CSV_EMPTY: { statusCode: 400, message: 'The file is empty. It needs a header row.' },
  CSV_MISSING_COLUMNS: {
    statusCode: 400,
    message: ({ missingColumns, header }) =>
      `The header row is missing required columns: ${missingColumns.join(', ')}. ` +
      `Received ${JSON.stringify(header)}.`,
  },
  CSV_DUPLICATE_COLUMN: {
    statusCode: 400,
    message: ({ columnName }) => `The header row has more than one column named ${columnName}.`,
  },
  CSV_MALFORMED: {
    statusCode: 400,
    message: ({ lineNumber, cause }) => `The row at line ${lineNumber} ${cause}.`,
  },
  CSV_TOO_LARGE: {
    statusCode: 413,
    message: ({ maxMegabytes }) => `The file is larger than ${maxMegabytes} MB. Split it.`,
  },
  CSV_TOO_MANY_ROWS: {
    statusCode: 413,
    message: ({ maxRowCount }) =>
      `The file has more than ${maxRowCount.toLocaleString('en')} rows. Split it.`,
  },
};
