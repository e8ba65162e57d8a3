import { identity } from 'es-toolkit/function';
import { ApiError } from '../errors/ApiError.js';
import { createPageLoader } from './pagination.js';
import { CURSOR, defineCollection, defineObject, NO_CONTENT } from './schemas.js';

/**
 * Registers the admin routes that list, read and withdraw the records of `resource`:
 * - `url` is the collection's, and `params` is the schema of the one parameter that names a record.
 * - `record` is the response schema, and `summaries` has the OpenAPI text of each route.
 * - `listRecords(range)` returns rows in the order of `keySchemas`, by default that parameter.
 * - `findRecord(key)` and `withdrawRecord(key)` return the row, or undefined for `notFoundCode`.
 * - `describeRecord(row)`, if present, converts a row to the record.
 */
export function registerRecordRoutes(app, resource) {
  const { url, params, record, summaries, notFoundCode } = resource;
  const { pageSize = 100, keySchemas = params.properties, describeRecord = identity } = resource;
  const loadPage = createPageLoader({ pageSize, keySchemas });
  const [keyName] = params.required;

  app.get(url, {
    config: { access: 'admin' },
    schema: {
      summary: summaries.list,
      querystring: defineObject({}, { cursor: CURSOR }),
      response: { 200: defineCollection(record) },
    },
    handler: async (request) => {
      const page = await loadPage(request.query.cursor, resource.listRecords);
      return { ...page, items: page.items.map(describeRecord) };
    },
  });

  app.get(`${url}/:${keyName}`, {
    config: { access: 'admin' },
    schema: { summary: summaries.read, params, response: { 200: record } },
    handler: async (request) => {
      const row = await resource.findRecord(request.params[keyName]);
      if (!row) throw new ApiError(notFoundCode, request.params);
      return describeRecord(row);
    },
  });

  app.delete(`${url}/:${keyName}`, {
    config: { access: 'admin' },
    schema: { summary: summaries.withdraw, params, response: { 204: NO_CONTENT } },
    handler: async (request, reply) => {
      const row = await resource.withdrawRecord(request.params[keyName]);
      if (!row) throw new ApiError(notFoundCode, request.params);
      return reply.code(204).send();
    },
  });
}
