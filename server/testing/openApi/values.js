import { mapValues } from 'es-toolkit/object';
import fc from 'fast-check';

const NESTING_DEPTH = 20_000;

/** Stands for DEEP_JSON in a request, since JSON.stringify cannot produce that. */
export const DEEP_VALUE = 'deeply nested value';
export const DEEP_JSON = `${'['.repeat(NESTING_DEPTH)}${']'.repeat(NESTING_DEPTH)}`;

const VALUES_BY_TYPE = {
  string: 'abc',
  number: 1.5,
  boolean: true,
  array: [1, 2],
  object: {},
  null: null,
};

const INVALID_VALUES_BY_TYPE = {
  string: ['a\0b', 'x'.repeat(5000)],
  number: [1e308, -1e308],
  integer: [1e308, 2 ** 63, -(2 ** 53)],
};

const INVALID_VALUES_BY_FORMAT = {
  date: ['2027-02-30', '2027-13-01', '0000-01-01', '99999-01-01'],
  'date-time': [
    '2027-02-30T10:00:00Z',
    '2027-01-11T25:00:00Z',
    '2016-12-31T23:59:60Z',
    '2027-01-11T10:00:00+23:59',
    '2027-01-11T10:00:00',
    '0000-01-01T00:00:00Z',
  ],
  money: ['-1.00', '1.001', '1e3', 'NaN', '999999999999.00'],
  uuid: ['urn:uuid:3f2b8c1e-5a47-4d09-9c3e-7b1a2d4e6f80'],
  'http-url': ['javascript:alert(1)', 'https://'],
};

/** Returns values that the field `{ path, schema }` must refuse, whatever its limits are. */
export function listInvalidValues({ path, schema }) {
  const types = [schema.type, 'default' in schema ? 'null' : []].flat();
  const values = [
    ...types.flatMap((type) => INVALID_VALUES_BY_TYPE[type] ?? []),
    ...(INVALID_VALUES_BY_FORMAT[schema.format] ?? []),
  ];
  // A URL has only strings, and arrays in the form of a repeated query parameter.
  if (path[0] === 'path') return values;
  if (path[0] === 'query')
    return [...values, ['a', 'b'], ...(types.includes('string') ? [] : ['abc'])];

  const wrongTypes = Object.keys(VALUES_BY_TYPE).filter((type) => !types.includes(type));
  const loneSurrogates = types.includes('string') ? ['a\ud800'] : [];
  return [...values, ...wrongTypes.map((type) => VALUES_BY_TYPE[type]), ...loneSurrogates];
}

/** Text with a meaning in SQL, text search, regular expressions, JavaScript or Unicode. */
export const SPECIAL_TEXT = fc.oneof(
  fc.constantFrom(
    ...['', ' ', "'", '"', '\\', '%', '{a,b}', 'a:* & !(', '[', '$&', ',,', '\r\n', '1/0', '1e999'],
    ...[
      '__proto__',
      'constructor',
      'NULL',
      '\u0301',
      '\u200b',
      '\ufdfa',
      'İß',
      '😀',
      '9'.repeat(30),
    ],
  ),
  fc.string({ unit: 'binary' }),
  fc.string(),
);

const BOUNDARY_VALUES_BY_FORMAT = {
  date: ['1900-01-01', '2028-02-29', '2999-12-31'],
  'date-time': [
    '1900-01-01T00:00:00+14:59',
    '2999-12-31T23:59:59.999999999-14:59',
    '2027-01-11T10:00:00+0100',
  ],
  money: ['0', '0.01', '00000001.5', '99999999.99'],
  uuid: ['00000000-0000-0000-0000-000000000000', 'FFFFFFFF-FFFF-FFFF-FFFF-FFFFFFFFFFFF'],
  'http-url': ["https://images.bilberry.example/😀'%"],
};

function createTextArbitrary({ maxLength }) {
  const fillToLimit = (text) => [...text.repeat(maxLength)].slice(0, maxLength).join('');
  return fc.oneof(SPECIAL_TEXT, SPECIAL_TEXT.map(fillToLimit));
}

/** Returns an arbitrary of unusual values that mostly pass `schema`, and so reach the handler. */
export function createBoundaryArbitrary(schema) {
  const { format, pattern, minimum, exclusiveMinimum, maximum: max } = schema;
  if (Array.isArray(schema.type)) {
    return fc.oneof(...schema.type.map((type) => createBoundaryArbitrary({ ...schema, type })));
  }
  if (schema.enum) return fc.constantFrom(...schema.enum);

  const min = minimum ?? exclusiveMinimum;
  switch (schema.type) {
    case 'null':
      return fc.constant(null);
    case 'boolean':
      return fc.boolean();
    case 'integer':
      return fc.oneof(fc.constantFrom(min, max), fc.integer({ min, max }));
    case 'number':
      return fc.oneof(fc.constantFrom(min, max), fc.double({ min, max, noNaN: true }));
    case 'array':
      return fc.array(createBoundaryArbitrary(schema.items), { maxLength: 3 });
    case 'object':
      return fc.record(mapValues(schema.properties, createBoundaryArbitrary), {
        requiredKeys: schema.required ?? [],
      });
    default:
      if (format === 'text') return createTextArbitrary(schema);
      if (format) return fc.constantFrom(...BOUNDARY_VALUES_BY_FORMAT[format]);
      return fc.stringMatching(new RegExp(pattern));
  }
}
