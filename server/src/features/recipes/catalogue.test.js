import assert from 'node:assert/strict';
import { afterEach, test } from 'node:test';
import { range } from 'es-toolkit/math';
import { createUser, readSuccessBody } from '../../../testing/factories.js';
import {
  buildRecipeInput,
  createPersonalRecipe,
  createPublishedRecipe,
} from '../../../testing/recipes.js';
import { startTestServer } from '../../../testing/testServer.js';
import { createRecipeSearch } from './searchService.js';

const server = await startTestServer();

afterEach(async () => {
  const { items } = await readSuccessBody(server.admin.get('/admin/recipes'));
  await Promise.all(
    items.map(({ externalId }) => server.admin.delete(`/admin/recipes/${externalId}`)),
  );
});

const publishRecipe = (title, fields) => createPublishedRecipe(server, { title, ...fields });
const getTitles = (page) => page.items.map((recipe) => recipe.title);

function searchRecipes(query) {
  return readSuccessBody(server.guest.get(`/recipes?${new URLSearchParams(query)}`));
}

test('parses an ingredient given as a line', async () => {
  await publishRecipe('Pasta', { externalId: 'R1', ingredients: ['1 1/2 cups of penne'] });

  const response = await server.admin.get('/admin/recipes/R1');

  assert.deepEqual(response.json().ingredients, [
    { name: 'penne', qty: 1.5, maxQty: null, unit: 'cups' },
  ]);
});

test('keeps the id of a republished recipe', async () => {
  const recipe = await publishRecipe('Pasta', { externalId: 'R1' });

  const replacement = await publishRecipe('Better pasta', { externalId: 'R1' });

  assert.equal(replacement.id, recipe.id);
});

test('names the invalid ingredient field', async () => {
  const ingredients = ['2 eggs', { name: 'milk', qty: 3, maxQty: 2 }];

  const response = await server.admin.put('/admin/recipes/R1', buildRecipeInput({ ingredients }));

  assert.equal(
    response.json().message,
    'ingredients.1.maxQty must be greater than qty (3), received 2',
  );
});

test('ranks by the share of ingredients that are available', async () => {
  await publishRecipe('Half', { ingredients: ['2 eggs', 'milk'] });
  await publishRecipe('Most', { ingredients: ['1 egg', 'spaghetti', 'pecorino', 'bacon'] });
  await publishRecipe('None', { ingredients: ['1 eggplant'] });

  const { items } = await searchRecipes({ ingredients: 'Eggs, pasta,cheese' });

  assert.deepEqual(
    items.map(({ title, matchScore }) => `${title} ${matchScore}`),
    ['Most 0.75', 'Half 0.5', 'None 0'],
  );
});

test('counts an ingredient once when several available ingredients match it', async () => {
  await publishRecipe('Toastie', { ingredients: ['cheddar', 'bread'] });

  const { items } = await searchRecipes({ ingredients: 'cheese,cheddar' });

  assert.equal(items[0].matchedCount, 1);
});

test('pages through one ranking of the whole catalogue', async () => {
  const titles = range(25).map((index) => `Recipe ${index}`);
  await Promise.all(
    titles.map((title, index) =>
      publishRecipe(title, { ingredients: ['egg', ...Array(index).fill('salt')] }),
    ),
  );

  const firstPage = await searchRecipes({ ingredients: 'egg' });
  const secondPage = await searchRecipes({ ingredients: 'egg', cursor: firstPage.nextCursor });

  assert.deepEqual([...getTitles(firstPage), ...getTitles(secondPage)], titles);
});

test('ranks a title match above an ingredient match', async () => {
  await publishRecipe('Tomato soup');
  await publishRecipe('Salad', { ingredients: ['4 tomatoes'] });
  await publishRecipe('Omelette');

  assert.deepEqual(getTitles(await searchRecipes({ q: 'tomatoes' })), ['Tomato soup', 'Salad']);
});

test('requires every word of q as a prefix, ignoring accents', async () => {
  await publishRecipe('Crème brûlée');
  await publishRecipe('Crème caramel');

  assert.deepEqual(getTitles(await searchRecipes({ q: 'bru creme' })), ['Crème brûlée']);
});

test('requires every dietary tag and one of the other tags', async () => {
  await publishRecipe('Dal', { tags: ['Vegan', 'spicy'] });
  await publishRecipe('Omelette', { tags: ['vegetarian', 'quick'] });
  await publishRecipe('Steak', { tags: ['quick'] });
  await publishRecipe('Risotto', { tags: ['vegetarian'] });

  const page = await searchRecipes({ tags: 'Vegetarian,quick,spicy' });

  assert.deepEqual(getTitles(page), ['Omelette', 'Dal']);
});

test('leaves personal recipes out of the search', async () => {
  await createPersonalRecipe(await createUser(server));

  assert.deepEqual(await searchRecipes({}), { items: [] });
});

test('shows a replacement in an index that was built earlier', async () => {
  const searchOtherIndex = createRecipeSearch(server.context);
  await publishRecipe('Old title', { externalId: 'R1' });
  await searchOtherIndex({});

  await publishRecipe('New title', { externalId: 'R1' });

  assert.deepEqual(getTitles(await searchOtherIndex({})), ['New title']);
});

test('drops a withdrawn recipe from the search', async () => {
  await publishRecipe('Pasta', { externalId: 'R1' });
  await searchRecipes({});

  await server.admin.delete('/admin/recipes/R1');

  assert.deepEqual(await searchRecipes({}), { items: [] });
});
