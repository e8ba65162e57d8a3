import { pick } from 'es-toolkit/object';
import { attempt } from 'es-toolkit/util';
import { ApiError } from '../errors/ApiError.js';
import { defineObject } from './schemas.js';
import { compileValidator } from './validation.js';

/**
 * Creates a function that loads one page of a collection by keyset pagination.
 * `keySchemas` maps each column of the sort key to its schema, such as `{ at: INSTANT, id: UUID }`.
 */
export function createPageLoader({ pageSize, keySchemas }) {
  const isValidKey = compileValidator({ schema: defineObject(keySchemas), httpPart: 'body' });

  function decodeCursor(cursor) {
    const [, key] = attempt(() => JSON.parse(Buffer.from(cursor, 'base64url')));
    if (!isValidKey(key)) {
      const reason = 'must be a nextCursor returned by this route';
      throw new ApiError('INVALID_REQUEST', { parameter: 'cursor', reason });
    }
    return key;
  }

  function encodeCursor(row) {
    return Buffer.from(JSON.stringify(pick(row, Object.keys(keySchemas)))).toString('base64url');
  }

  /** `listRows` receives `{ after, limit }`; `after` is the previous page's last key, if any. */
  return async function loadPage(cursor, listRows) {
    const after = cursor ? decodeCursor(cursor) : undefined;
    const rows = await listRows({ after, limit: pageSize + 1 });
    const items = rows.slice(0, pageSize);
    return rows.length > pageSize ? { items, nextCursor: encodeCursor(items.at(-1)) } : { items };
  };
}
