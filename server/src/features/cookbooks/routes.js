import { defineCollection, NO_CONTENT } from '../../http/schemas.js';
import { listLibraryRecipes } from '../recipes/queries.js';
import { describeRecipe } from '../recipes/service.js';
import { listCookbooks } from './queries.js';
import {
  COOKBOOK,
  COOKBOOK_CHANGES,
  COOKBOOK_PARAMS,
  ENTRY_PARAMS,
  NEW_COOKBOOK,
  RECIPE_LIBRARY,
} from './schemas.js';
import {
  addRecipeToCookbook,
  createCookbook,
  getOwnCookbook,
  removeCookbook,
  removeRecipeFromCookbook,
  renameCookbook,
} from './service.js';

export function registerCookbookRoutes(app, context) {
  const { db, config } = context;

  app.get('/me/recipe-library', {
    schema: {
      summary: 'Read the cookbooks with every personal and saved recipe',
      response: { 200: RECIPE_LIBRARY },
    },
    handler: async ({ userId }) => {
      const [cookbooks, recipes] = await Promise.all([
        listCookbooks(db, userId),
        listLibraryRecipes(db, userId),
      ]);
      return { cookbooks, recipes: recipes.map((recipe) => describeRecipe(config, recipe)) };
    },
  });

  app.get('/cookbooks', {
    schema: { summary: 'List the cookbooks', response: { 200: defineCollection(COOKBOOK) } },
    handler: async ({ userId }) => ({ items: await listCookbooks(db, userId) }),
  });

  app.post('/cookbooks', {
    schema: {
      summary: 'Create a cookbook',
      body: NEW_COOKBOOK,
      response: { 200: COOKBOOK, 201: COOKBOOK },
    },
    handler: async ({ body, userId }, reply) => {
      const { cookbook, isReplay } = await createCookbook(context, { ...body, userId });
      return reply.code(isReplay ? 200 : 201).send(cookbook);
    },
  });

  app.get('/cookbooks/:id', {
    schema: { summary: 'Read a cookbook', params: COOKBOOK_PARAMS, response: { 200: COOKBOOK } },
    handler: ({ params, userId }) => getOwnCookbook(db, { ...params, userId }),
  });

  app.patch('/cookbooks/:id', {
    schema: {
      summary: 'Rename a cookbook',
      params: COOKBOOK_PARAMS,
      body: COOKBOOK_CHANGES,
      response: { 200: COOKBOOK },
    },
    handler: ({ body, params, userId }) => renameCookbook(context, { ...body, ...params, userId }),
  });

  app.delete('/cookbooks/:id', {
    schema: {
      summary: 'Delete a cookbook but not its recipes',
      params: COOKBOOK_PARAMS,
      response: { 204: NO_CONTENT },
    },
    handler: async ({ params, userId }, reply) => {
      await removeCookbook(context, { ...params, userId });
      return reply.code(204).send();
    },
  });

  app.put('/cookbooks/:id/recipes/:recipeId', {
    schema: {
      summary: 'Save a recipe to a cookbook',
      params: ENTRY_PARAMS,
      response: { 200: COOKBOOK },
    },
    handler: ({ params, userId }) => addRecipeToCookbook(context, { ...params, userId }),
  });

  app.delete('/cookbooks/:id/recipes/:recipeId', {
    schema: {
      summary: 'Remove a recipe from a cookbook',
      params: ENTRY_PARAMS,
      response: { 200: COOKBOOK },
    },
    handler: ({ params, userId }) => removeRecipeFromCookbook(context, { ...params, userId }),
  });
}
