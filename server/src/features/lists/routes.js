import { defineCollection, defineObject, NO_CONTENT, UUID } from '../../http/schemas.js';
import { listUserLists } from './queries.js';
import {
  LIST,
  LIST_NAME,
  LIST_PARAMS,
  LIST_SUMMARY,
  SYNC_REQUEST,
  SYNC_RESPONSE,
} from './schemas.js';
import { createList, deleteList, getList, renameList } from './service.js';
import { syncList } from './syncService.js';

// Holds MAX_CHANGES_PER_SYNC changes with the longest text and note at 4 bytes per character.
const MAX_SYNC_BODY_BYTES = 2 * 1024 * 1024;

export function registerListRoutes(app, context) {
  app.get('/lists', {
    schema: {
      summary: "List the user's shopping lists",
      response: { 200: defineCollection(LIST_SUMMARY) },
    },
    handler: async ({ userId }) => ({ items: await listUserLists(context.db, userId) }),
  });

  app.post('/lists', {
    schema: {
      summary: 'Create a list',
      body: defineObject({ id: UUID, name: LIST_NAME }),
      response: { 200: LIST, 201: LIST },
    },
    handler: async ({ body: { id: listId, name }, userId }, reply) => {
      const { list, isReplay } = await createList(context, { listId, userId, name });
      return reply.code(isReplay ? 200 : 201).send(list);
    },
  });

  app.get('/lists/:id', {
    schema: {
      summary: 'Read a list with its members and items',
      params: LIST_PARAMS,
      response: { 200: LIST },
    },
    handler: ({ params, userId }) => getList(context, { listId: params.id, userId }),
  });

  app.patch('/lists/:id', {
    schema: {
      summary: 'Rename a list',
      params: LIST_PARAMS,
      body: defineObject({ name: LIST_NAME }),
      response: { 200: LIST },
    },
    handler: ({ params, body, userId }) =>
      renameList(context, { ...body, listId: params.id, userId }),
  });

  app.delete('/lists/:id', {
    schema: {
      summary: 'Delete a list, as its owner',
      params: LIST_PARAMS,
      response: { 204: NO_CONTENT },
    },
    handler: async ({ params, userId }, reply) => {
      await deleteList(context, { listId: params.id, userId });
      return reply.code(204).send();
    },
  });

  app.post('/lists/:id/sync', {
    bodyLimit: MAX_SYNC_BODY_BYTES,
    schema: {
      summary: 'Merge item changes and return the list',
      description: 'Returns 204 if there are no changes and `version` is current.',
      params: LIST_PARAMS,
      body: SYNC_REQUEST,
      response: { 200: SYNC_RESPONSE, 204: NO_CONTENT },
    },
    handler: async ({ params, body, userId }, reply) => {
      const list = await syncList(context, { ...body, listId: params.id, userId });
      return reply.code(list ? 200 : 204).send(list);
    },
  });
}
