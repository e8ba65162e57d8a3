import { ApiError } from '../errors/ApiError.js';
import { allowNull, BOOLEAN, defineArray, defineObject, INTEGER, STRING } from '../http/schemas.js';
import { importFile } from './importFile.js';
import { MAX_ERROR_COUNT, MAX_MEGABYTES, MAX_ROW_COUNT } from './limits.js';
import { processUpload } from './upload.js';

const ROW_ERROR = defineObject({
  lineNumber: INTEGER,
  columnName: allowNull(STRING),
  message: STRING,
});

const IMPORT_REPORT = defineObject(
  { importedCount: INTEGER, rejectedCount: INTEGER, errors: defineArray(ROW_ERROR) },
  { ignoredColumns: defineArray(STRING) },
);

function describeFormat({ columns }) {
  const columnNames = Object.values(columns).map(({ name, isRequired }) =>
    isRequired ? `${name} (required)` : name,
  );
  return `The body is a CSV file of at most ${MAX_MEGABYTES} MB and ${MAX_ROW_COUNT} rows. Columns: ${columnNames.join(', ')}. The response lists the first ${MAX_ERROR_COUNT} rejected rows.`;
}

/**
 * Registers the admin route that imports a CSV `format`:
 * - `url`, `summary` and optionally `queryProperties`, the schemas of further query parameters.
 * - `columns` maps each field to `{ name, isRequired?, parse?, schema? }`. `parse(text, field)`
 *   converts a cell that is not empty, and `schema` validates the result. In a row, the field of an
 *   empty cell is null and the field of a column that the file leaves out is absent.
 * - `keyField` identifies a row. A later row with the same key is rejected.
 * - `saveRows(context, { rows, mapRows, query })` stores one batch; `context.db` is the import's
 *   transaction. Call `mapRows(convertRow)` at most once: it maps `rows` and rejects each row for
 *   which `convertRow` throws an ApiError, whose `details.parameter` names the field.
 * - `finishImport(context)`, if present, runs after the last batch.
 */
export function registerCsvImport(app, context, format) {
  const queryProperties = { dryRun: { ...BOOLEAN, default: false }, ...format.queryProperties };

  // Ignoring a misspelt dryRun would store the file.
  async function rejectUnknownParameters({ query }) {
    const knownParameters = Object.keys(queryProperties);
    const parameter = Object.keys(query).find((name) => !knownParameters.includes(name));
    const reason = `is not a query parameter of this route, expected ${knownParameters.join(' or ')}`;
    if (parameter) throw new ApiError('INVALID_REQUEST', { parameter, reason });
  }

  app.register(async (scope) => {
    // The handler reads the request stream itself.
    scope.removeAllContentTypeParsers();
    scope.addContentTypeParser('*', async () => undefined);

    scope.post(format.url, {
      config: { access: 'admin' },
      schema: {
        consumes: ['text/csv'],
        summary: format.summary,
        description: describeFormat(format),
        querystring: defineObject({}, queryProperties),
        response: { 200: IMPORT_REPORT },
      },
      preValidation: rejectUnknownParameters,
      handler: (request) =>
        processUpload(request, (filePath) =>
          importFile(context, { filePath, format, query: request.query }),
        ),
    });
  });
}
