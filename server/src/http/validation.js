import { MONEY_PATTERN } from '@bilberry/domain';
import Ajv from 'ajv';
import ajvFormats from 'ajv-formats';
import { describeValue } from '../errors/describeValue.js';

const SUPPORTED_YEAR = /^(19|2\d)\d\d-/;

/** The string formats that schemas may name. `requirement` is the error text for a mismatch. */
const FORMATS = {
  text: {
    requirement: 'must be Unicode text without NUL characters',
    validate: (value) => value.isWellFormed() && !value.includes('\0'),
  },
  uuid: {
    requirement: 'must be a UUID',
    validate: /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i,
  },
  money: {
    requirement: 'must be a decimal string from "0.00" to "99999999.99"',
    validate: MONEY_PATTERN,
  },
  date: {
    requirement: 'must be a date such as 2027-01-31, in the years 1900 to 2999',
    validate: (value) => SUPPORTED_YEAR.test(value) && ajvFormats.get('date').validate(value),
  },
  'date-time': {
    requirement: 'must be an ISO 8601 instant with an offset, in the years 1900 to 2999',
    validate: (value) =>
      SUPPORTED_YEAR.test(value) &&
      ajvFormats.get('date-time').validate(value) &&
      /T.*(Z|[+-](0\d|1[0-4]):?\d\d)$/.test(value) &&
      !Number.isNaN(Date.parse(value)),
  },
  'http-url': {
    requirement: 'must be an http or https URL',
    validate: (value) => /^https?:\/\/[^\s\p{C}]+$/u.test(value) && URL.canParse(value),
  },
};

const AJV_OPTIONS = { formats: FORMATS, useDefaults: true, removeAdditional: true, verbose: true };

// Coercion would turn `done: null` in a JSON body into false. URL values are always strings.
// With 'empty', null in a field that has a default counts as omitted.
const jsonAjv = new Ajv({ ...AJV_OPTIONS, allowUnionTypes: true, useDefaults: 'empty' });
const urlAjv = new Ajv({ ...AJV_OPTIONS, coerceTypes: true });

/** Fastify's validator compiler. */
export function compileValidator({ schema, httpPart }) {
  return (httpPart === 'body' ? jsonAjv : urlAjv).compile(schema);
}

/** Converts an Ajv error to the `details` of INVALID_REQUEST. */
export function describeValidationError(ajvError, httpPart) {
  const { keyword, instancePath, params, message, data } = ajvError;
  const path = instancePath.split('/').slice(1);
  if (keyword === 'required') {
    return { parameter: [...path, params.missingProperty].join('.'), reason: 'is required' };
  }
  const requirement = keyword === 'format' ? FORMATS[params.format].requirement : message;
  const received = describeValue(data);
  return { parameter: path.join('.') || httpPart, reason: `${requirement}, received ${received}` };
}
