import { ApiError } from '../../errors/ApiError.js';
import { createPageLoader } from '../../http/pagination.js';
import { CURSOR, defineCollection, defineObject, NO_CONTENT } from '../../http/schemas.js';
import { findPublishedRecipe, listPublishedRecipes } from './queries.js';
import { EXTERNAL_ID_PARAMS, PUBLISHED_RECIPE_INPUT, RECIPE } from './schemas.js';
import { describeRecipe, publishRecipe, withdrawRecipe } from './service.js';

const loadRecipePage = createPageLoader({
  pageSize: 100,
  keySchemas: EXTERNAL_ID_PARAMS.properties,
});

export function registerRecipeAdminRoutes(app, context) {
  const { db, config } = context;

  app.put('/admin/recipes/:externalId', {
    config: { access: 'admin' },
    schema: {
      summary: 'Publish or replace a recipe',
      params: EXTERNAL_ID_PARAMS,
      body: PUBLISHED_RECIPE_INPUT,
      response: { 200: RECIPE },
    },
    handler: ({ body, params }) => publishRecipe(context, { ...body, ...params }),
  });

  app.get('/admin/recipes', {
    config: { access: 'admin' },
    schema: {
      summary: 'List the published recipes',
      querystring: defineObject({}, { cursor: CURSOR }),
      response: { 200: defineCollection(RECIPE) },
    },
    handler: async ({ query }) => {
      const page = await loadRecipePage(query.cursor, (range) => listPublishedRecipes(db, range));
      return { ...page, items: page.items.map((recipe) => describeRecipe(config, recipe)) };
    },
  });

  app.get('/admin/recipes/:externalId', {
    config: { access: 'admin' },
    schema: {
      summary: 'Read a published recipe',
      params: EXTERNAL_ID_PARAMS,
      response: { 200: RECIPE },
    },
    handler: async ({ params }) => {
      const recipe = await findPublishedRecipe(db, params.externalId);
      if (!recipe) throw new ApiError('RECIPE_NOT_FOUND', params);
      return describeRecipe(config, recipe);
    },
  });

  app.delete('/admin/recipes/:externalId', {
    config: { access: 'admin' },
    schema: {
      summary: 'Withdraw a recipe, also from every cookbook',
      params: EXTERNAL_ID_PARAMS,
      response: { 204: NO_CONTENT },
    },
    handler: async ({ params }, reply) => {
      await withdrawRecipe(context, params.externalId);
      return reply.code(204).send();
    },
  });
}
