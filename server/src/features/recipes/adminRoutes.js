import { registerRecordRoutes } from '../../http/recordRoutes.js';
import { findPublishedRecipe, listPublishedRecipes } from './queries.js';
import { EXTERNAL_ID_PARAMS, PUBLISHED_RECIPE_INPUT, RECIPE } from './schemas.js';
import { describeRecipe, publishRecipe, withdrawRecipe } from './service.js';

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

  registerRecordRoutes(app, {
    url: '/admin/recipes',
    params: EXTERNAL_ID_PARAMS,
    record: RECIPE,
    notFoundCode: 'RECIPE_NOT_FOUND',
    summaries: {
      list: 'List the published recipes',
      read: 'Read a published recipe',
      withdraw: 'Withdraw a recipe, also from every cookbook',
    },
    listRecords: (range) => listPublishedRecipes(db, range),
    findRecord: (externalId) => findPublishedRecipe(db, externalId),
    withdrawRecord: (externalId) => withdrawRecipe(context, externalId),
    describeRecord: (recipe) => describeRecipe(config, recipe),
  });
}
