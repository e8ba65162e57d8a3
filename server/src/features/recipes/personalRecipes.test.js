import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sharp from 'sharp';
import { createUser, readSuccessBody } from '../../../testing/factories.js';
import {
  buildRecipeInput,
  createPersonalRecipe,
  createPublishedRecipe,
} from '../../../testing/recipes.js';
import { startTestServer } from '../../../testing/testServer.js';
import { exportRecipesData } from './accountService.js';

const server = await startTestServer();

const ROTATED_PHOTO = await sharp({
  create: { width: 40, height: 20, channels: 3, background: 'red' },
})
  .withMetadata({ orientation: 6 })
  .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '53/1 20/1 0/1' } })
  .jpeg()
  .toBuffer();

function uploadPhoto(user, recipe, bytes = ROTATED_PHOTO) {
  return user.put(`/recipes/${recipe.id}/photo`, bytes, {
    headers: { 'content-type': 'image/jpeg' },
  });
}

async function createRecipeWithPhoto() {
  const owner = await createUser(server);
  const recipe = await readSuccessBody(uploadPhoto(owner, await createPersonalRecipe(owner)));
  return { owner, recipe, photoPath: new URL(recipe.photoUrl).pathname };
}

const INVALID_INPUTS = [
  ['a blank title', { title: ' ' }, 'title'],
  ['a title of 81 characters', { title: 'a'.repeat(81) }, 'title'],
  ['no ingredients', { ingredients: [] }, 'ingredients'],
  ['41 ingredients', { ingredients: Array(41).fill('salt') }, 'ingredients'],
  ['a quantity of 0', { ingredients: [{ name: 'salt', qty: 0 }] }, 'ingredients.0.qty'],
  ['no steps', { steps: [] }, 'steps'],
  ['31 steps', { steps: Array(31).fill('Stir.') }, 'steps'],
];

for (const [description, fields, parameter] of INVALID_INPUTS) {
  test(`rejects ${description}`, async () => {
    const user = await createUser(server);

    const response = await user.put(`/recipes/${randomUUID()}`, buildRecipeInput(fields));

    assert.equal(response.json().details.parameter, parameter);
  });
}

test('keeps the photo when the recipe is edited', async () => {
  const { owner, recipe } = await createRecipeWithPhoto();

  await owner.put(`/recipes/${recipe.id}`, buildRecipeInput({ title: 'Frittata' }));

  const response = await owner.get(`/recipes/${recipe.id}`);
  assert.deepEqual(response.json(), { ...recipe, title: 'Frittata' });
});

test("answers 404 on every route of another user's recipe", async () => {
  const { recipe, photoPath } = await createRecipeWithPhoto();
  const otherUser = await createUser(server);
  const url = `/recipes/${recipe.id}`;

  const responses = await Promise.all([
    otherUser.get(url),
    otherUser.put(url, buildRecipeInput()),
    otherUser.delete(url),
    otherUser.get(photoPath),
    otherUser.delete(`${url}/photo`),
    uploadPhoto(otherUser, recipe),
  ]);

  assert.deepEqual(
    responses.map((response) => response.statusCode),
    [404, 404, 404, 404, 404, 404],
  );
});

test('hides a personal recipe from guests', async () => {
  const { recipe } = await createRecipeWithPhoto();

  assert.equal((await server.guest.get(`/recipes/${recipe.id}`)).statusCode, 404);
});

test('hides a personal photo from guests', async () => {
  const { photoPath } = await createRecipeWithPhoto();

  assert.equal((await server.guest.get(photoPath)).statusCode, 401);
});

test("does not let a user replace the chain's recipe", async () => {
  const recipe = await createPublishedRecipe(server);
  const user = await createUser(server);

  const response = await user.put(`/recipes/${recipe.id}`, buildRecipeInput());

  assert.equal(response.statusCode, 404);
});

test('stores a photo upright and without EXIF data', async () => {
  const { owner, photoPath } = await createRecipeWithPhoto();

  const response = await owner.get(photoPath);

  const { width, height, exif } = await sharp(response.rawPayload).metadata();
  assert.deepEqual({ width, height, exif }, { width: 20, height: 40, exif: undefined });
});

test('rejects a photo that is not an image', async () => {
  const { owner, recipe } = await createRecipeWithPhoto();

  const response = await uploadPhoto(owner, recipe, Buffer.from('plain text'));

  assert.equal(response.json().code, 'INVALID_IMAGE');
});

test('stops serving a removed photo', async () => {
  const { owner, recipe, photoPath } = await createRecipeWithPhoto();

  await owner.delete(`/recipes/${recipe.id}/photo`);

  assert.equal((await owner.get(photoPath)).statusCode, 404);
});

test('rejects the 201st personal recipe', async () => {
  const user = await createUser(server);
  await server.db.query(
    `INSERT INTO recipes (owner_id, title, servings, ingredients, steps, tags, updated_at)
     SELECT $1, 'Toast', 1, '[]', '{}', '{}', $2 FROM generate_series(1, 200)`,
    [user.id, server.clock.now()],
  );

  const response = await user.put(`/recipes/${randomUUID()}`, buildRecipeInput());

  assert.equal(response.json().code, 'RECIPE_LIMIT_REACHED');
});

test('embeds the photo in the data export', async () => {
  const { owner } = await createRecipeWithPhoto();

  const { recipes } = await exportRecipesData(server.db, owner.id);

  assert.match(recipes[0].photo, /^data:image\/webp;base64,UklGR/);
});
