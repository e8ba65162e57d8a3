import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { range } from 'es-toolkit/math';
import { createUser } from '../../../testing/factories.js';
import {
  createCookbook,
  createPersonalRecipe,
  createPublishedRecipe,
} from '../../../testing/recipes.js';
import { startTestServer } from '../../../testing/testServer.js';
import { exportCookbooksData } from './accountService.js';

const server = await startTestServer();

async function createUserWithSavedRecipe() {
  const user = await createUser(server);
  const recipe = await createPersonalRecipe(user);
  return { user, recipe, cookbook: await createCookbook(user, { recipeId: recipe.id }) };
}

async function getRecipeIds(user, cookbook) {
  return (await user.get(`/cookbooks/${cookbook.id}`)).json().recipeIds;
}

test('creates a cookbook with its first recipe', async () => {
  const { recipe, cookbook } = await createUserWithSavedRecipe();

  assert.deepEqual(cookbook.recipeIds, [recipe.id]);
});

test('creates no cookbook when its first recipe does not exist', async () => {
  const user = await createUser(server);

  await user.post('/cookbooks', { id: randomUUID(), name: 'Suppers', recipeId: randomUUID() });

  assert.deepEqual((await user.get('/cookbooks')).json().items, []);
});

test('answers a replayed creation with 200, also after a rename', async () => {
  const { user, cookbook } = await createUserWithSavedRecipe();
  await user.patch(`/cookbooks/${cookbook.id}`, { name: 'Baking' });

  const response = await user.post('/cookbooks', { id: cookbook.id, name: 'Suppers' });

  assert.equal(response.statusCode, 200);
});

test('rejects an existing id with another name', async () => {
  const { user, cookbook } = await createUserWithSavedRecipe();

  const response = await user.post('/cookbooks', { id: cookbook.id, name: 'Baking' });

  assert.equal(response.json().code, 'IDEMPOTENCY_CONFLICT');
});

test('rejects a name that differs only in case and surrounding spaces', async () => {
  const user = await createUser(server);
  await createCookbook(user, { name: 'Crêpes' });

  const response = await user.post('/cookbooks', { id: randomUUID(), name: '  CRÊPES ' });

  assert.equal(response.json().code, 'COOKBOOK_NAME_TAKEN');
});

test('accepts one of two concurrent cookbooks with the same name', async () => {
  const user = await createUser(server);
  const postCookbook = () => user.post('/cookbooks', { id: randomUUID(), name: 'Suppers' });

  const responses = await Promise.all([postCookbook(), postCookbook()]);

  assert.deepEqual(responses.map((response) => response.statusCode).sort(), [201, 409]);
});

test('rejects renaming to the name of another cookbook', async () => {
  const { user, cookbook } = await createUserWithSavedRecipe();
  await createCookbook(user, { name: 'Baking' });

  const response = await user.patch(`/cookbooks/${cookbook.id}`, { name: 'baking' });

  assert.equal(response.json().code, 'COOKBOOK_NAME_TAKEN');
});

test('changes the case of a name', async () => {
  const { user, cookbook } = await createUserWithSavedRecipe();

  const response = await user.patch(`/cookbooks/${cookbook.id}`, { name: 'SUPPERS' });

  assert.equal(response.json().name, 'SUPPERS');
});

test('holds a recipe that is saved twice once', async () => {
  const { user, recipe, cookbook } = await createUserWithSavedRecipe();

  const response = await user.put(`/cookbooks/${cookbook.id}/recipes/${recipe.id}`);

  assert.deepEqual(response.json().recipeIds, [recipe.id]);
});

test('removes a recipe from a cookbook', async () => {
  const { user, recipe, cookbook } = await createUserWithSavedRecipe();

  await user.delete(`/cookbooks/${cookbook.id}/recipes/${recipe.id}`);

  assert.deepEqual(await getRecipeIds(user, cookbook), []);
});

test('removes a deleted recipe from its cookbooks', async () => {
  const { user, recipe, cookbook } = await createUserWithSavedRecipe();

  await user.delete(`/recipes/${recipe.id}`);

  assert.deepEqual(await getRecipeIds(user, cookbook), []);
});

test('keeps the personal recipes of a deleted cookbook', async () => {
  const { user, recipe, cookbook } = await createUserWithSavedRecipe();

  await user.delete(`/cookbooks/${cookbook.id}`);

  assert.deepEqual((await user.get('/me/recipe-library')).json(), {
    cookbooks: [],
    recipes: [recipe],
  });
});

test("refuses to save another user's recipe", async () => {
  const { user, cookbook } = await createUserWithSavedRecipe();
  const otherRecipe = await createPersonalRecipe(await createUser(server));

  const response = await user.put(`/cookbooks/${cookbook.id}/recipes/${otherRecipe.id}`);

  assert.equal(response.json().code, 'RECIPE_NOT_FOUND');
});

test("answers 404 on every route of another user's cookbook", async () => {
  const { cookbook } = await createUserWithSavedRecipe();
  const recipe = await createPublishedRecipe(server);
  const otherUser = await createUser(server);
  const url = `/cookbooks/${cookbook.id}`;

  const responses = await Promise.all([
    otherUser.get(url),
    otherUser.patch(url, { name: 'Mine' }),
    otherUser.delete(url),
    otherUser.put(`${url}/recipes/${recipe.id}`),
    otherUser.delete(`${url}/recipes/${recipe.id}`),
  ]);

  assert.deepEqual(
    responses.map((response) => response.statusCode),
    [404, 404, 404, 404, 404],
  );
});

test('lists personal and saved recipes in the library, most recent first', async () => {
  const { user, cookbook } = await createUserWithSavedRecipe();
  const recipe = await createPublishedRecipe(server, { title: 'Tomato pasta' });
  server.clock.advanceTime({ minutes: 1 });
  await user.put(`/cookbooks/${cookbook.id}/recipes/${recipe.id}`);

  const { recipes } = (await user.get('/me/recipe-library')).json();

  assert.deepEqual(
    recipes.map(({ title }) => title),
    ['Tomato pasta', 'Cheese omelette'],
  );
});

test('rejects the 51st cookbook', async () => {
  const user = await createUser(server);
  await Promise.all(range(50).map((index) => createCookbook(user, { name: `Book ${index}` })));

  const response = await user.post('/cookbooks', { id: randomUUID(), name: 'One more' });

  assert.equal(response.json().code, 'COOKBOOK_LIMIT_REACHED');
});

test('rejects the 501st saved recipe', async () => {
  const user = await createUser(server);
  await Promise.all(range(20).map((index) => createCookbook(user, { name: `Book ${index}` })));
  const [recipe] = await Promise.all(range(25).map(() => createPersonalRecipe(user)));
  await server.db.query(
    `INSERT INTO cookbook_recipes
     SELECT cookbooks.id, recipes.id, updated_at FROM cookbooks JOIN recipes USING (owner_id)
     WHERE owner_id = $1`,
    [user.id],
  );

  const response = await user.post('/cookbooks', {
    id: randomUUID(),
    name: 'One more',
    recipeId: recipe.id,
  });

  assert.equal(response.json().code, 'COOKBOOK_ENTRY_LIMIT_REACHED');
});

test('exports saved recipes with their titles', async () => {
  const { user } = await createUserWithSavedRecipe();

  const { savedRecipes } = await exportCookbooksData(server.db, user.id);

  assert.deepEqual(
    savedRecipes.map(({ title }) => title),
    ['Cheese omelette'],
  );
});
