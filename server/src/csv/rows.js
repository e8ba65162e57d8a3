import { omit } from 'es-toolkit/object';
import { ApiError } from '../errors/ApiError.js';
import { InvalidValueError } from '../errors/InvalidValueError.js';
import { compileValidator, describeValidationError } from '../http/validation.js';

function createCellParser(field, { isRequired, parse, schema }) {
  // Ajv refuses a default at the root of a schema.
  const isValid =
    schema && compileValidator({ schema: omit(schema, ['default']), httpPart: 'body' });

  return function parseCell(cell) {
    if (!cell) {
      if (!isRequired) return null;
      throw new ApiError('INVALID_REQUEST', { parameter: field, reason: 'must not be empty' });
    }
    const text = cell.normalize();
    const value = parse ? parse(text, field) : text;
    if (isValid && !isValid(value)) {
      const { reason } = describeValidationError(isValid.errors[0]);
      throw new ApiError('INVALID_REQUEST', { parameter: field, reason });
    }
    return value;
  };
}

/** Creates a function that converts the cells of a record to a row, or throws INVALID_REQUEST. */
export function createRowParser(header, columns) {
  const cellParsers = header.fields.flatMap((field, index) =>
    field ? { field, index, parseCell: createCellParser(field, columns[field]) } : [],
  );
  const columnCount = header.cells.length;
  let firstCellCount;

  // Extra cells mean an unquoted delimiter, unless the file pads all its rows with empty ones.
  function assertCellCount(cells) {
    firstCellCount ??= cells.length;
    if (cells.length <= columnCount) return;
    if (cells.length <= firstCellCount && !cells.slice(columnCount).some(Boolean)) return;
    const requirement = `must have ${columnCount} cells like the header (put quotes around a value that contains ${JSON.stringify(header.delimiter)})`;
    throw new InvalidValueError('row', requirement, cells.length);
  }

  return function parseRow(cells) {
    assertCellCount(cells);
    const row = {};
    for (const { field, index, parseCell } of cellParsers) row[field] = parseCell(cells[index]);
    return row;
  };
}
