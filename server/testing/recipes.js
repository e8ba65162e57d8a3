import { randomUUID } from 'node:crypto';
import { readSuccessBody } from './factories.js';

export function buildRecipeInput(fields) {
  return {
    title: 'Cheese omelette',
    servings: 1,
    ingredients: ['3 eggs', '40 g cheddar', '10 g butter'],
    steps: ['Beat the eggs.', 'Cook them with the cheese.'],
    ...fields,
  };
}

export function createPublishedRecipe(server, { externalId = randomUUID(), ...fields } = {}) {
  return readSuccessBody(
    server.admin.put(`/admin/recipes/${externalId}`, buildRecipeInput(fields)),
  );
}

export function createPersonalRecipe(user, fields) {
  return readSuccessBody(user.put(`/recipes/${randomUUID()}`, buildRecipeInput(fields)));
}

export function createCookbook(user, fields) {
  return readSuccessBody(user.post('/cookbooks', { id: randomUUID(), name: 'Suppers', ...fields }));
}
