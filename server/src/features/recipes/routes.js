import { ApiError } from '../../errors/ApiError.js';
import { defineCollection, NO_CONTENT } from '../../http/schemas.js';
import { deletePersonalRecipe, findVisibleRecipe } from './queries.js';
import {
  PERSONAL_RECIPE_INPUT,
  RECIPE,
  RECIPE_PARAMS,
  RECIPE_SUMMARY,
  SEARCH_QUERY,
} from './schemas.js';
import { createRecipeSearch } from './searchService.js';
import { describeRecipe, savePersonalRecipe } from './service.js';

export function registerRecipeRoutes(app, context) {
  const { db, config } = context;
  const searchRecipes = createRecipeSearch(context);
  // The first search loads the index, so that no shopper's search has to.
  app.addHook('onListen', async () => {
    await searchRecipes({});
  });

  app.get('/recipes', {
    config: { access: 'public' },
    schema: {
      summary: "Search the chain's recipes",
      description: 'With `ingredients`, the highest `matchScore` comes first.',
      querystring: SEARCH_QUERY,
      response: { 200: defineCollection(RECIPE_SUMMARY) },
    },
    handler: (request) => searchRecipes(request.query),
  });

  app.get('/recipes/:id', {
    config: { access: 'optional' },
    schema: { summary: 'Read a recipe', params: RECIPE_PARAMS, response: { 200: RECIPE } },
    handler: async ({ params, userId }) => {
      const recipe = await findVisibleRecipe(db, { ...params, userId });
      if (!recipe) throw new ApiError('RECIPE_NOT_FOUND', params);
      return describeRecipe(config, recipe);
    },
  });

  app.put('/recipes/:id', {
    schema: {
      summary: 'Create or replace a personal recipe',
      params: RECIPE_PARAMS,
      body: PERSONAL_RECIPE_INPUT,
      response: { 200: RECIPE },
    },
    handler: ({ body, params, userId }) =>
      savePersonalRecipe(context, { ...body, ...params, userId }),
  });

  app.delete('/recipes/:id', {
    schema: {
      summary: 'Delete a personal recipe, also from its cookbooks',
      params: RECIPE_PARAMS,
      response: { 204: NO_CONTENT },
    },
    handler: async ({ params, userId }, reply) => {
      const recipe = await deletePersonalRecipe(db, { ...params, userId });
      if (!recipe) throw new ApiError('RECIPE_NOT_FOUND', params);
      return reply.code(204).send();
    },
  });
}
