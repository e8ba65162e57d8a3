import { MAX_TAG_COUNT, MAX_TAG_LENGTH } from '@bilberry/domain';

// Unconstrained types, for responses. A request field needs a format or limits.
export const STRING = { type: 'string' };
export const INTEGER = { type: 'integer' };
export const NUMBER = { type: 'number' };
export const NO_CONTENT = { type: 'null', description: 'No content' };

export const BOOLEAN = { type: 'boolean' };
export const UUID = { type: 'string', format: 'uuid' };
export const MONEY = { type: 'string', format: 'money' };
export const DATE = { type: 'string', format: 'date' };
export const INSTANT = { type: 'string', format: 'date-time' };
export const HTTP_URL = { type: 'string', format: 'http-url', maxLength: 2000 };

/** A string that may be empty. */
export function defineText(maxLength) {
  return { type: 'string', format: 'text', maxLength };
}

/** A string with at least one character that is not whitespace. */
export function defineNonBlankText(maxLength) {
  return { ...defineText(maxLength), minLength: 1, pattern: '\\S' };
}

export function defineInteger(minimum, maximum) {
  return { type: 'integer', minimum, maximum };
}

export function defineEnum(values) {
  return { type: 'string', enum: values };
}

export function defineArray(items, limits) {
  return { type: 'array', items, ...limits };
}

/** An object whose other properties are dropped, from requests and from responses. */
export function defineObject(requiredProperties, optionalProperties) {
  return {
    type: 'object',
    required: Object.keys(requiredProperties),
    properties: { ...requiredProperties, ...optionalProperties },
    additionalProperties: false,
  };
}

/** The response `{ items, nextCursor? }`. */
export function defineCollection(itemSchema) {
  return defineObject({ items: defineArray(itemSchema) }, { nextCursor: STRING });
}

export function allowNull(schema) {
  return { ...schema, type: [schema.type, 'null'] };
}

/** An identifier that the chain assigns, such as `storeCode` or `receiptId`. */
export const EXTERNAL_CODE = defineNonBlankText(64);
export const CURSOR = defineText(2000);
export const TAGS = defineArray(defineNonBlankText(MAX_TAG_LENGTH), { maxItems: MAX_TAG_COUNT });
