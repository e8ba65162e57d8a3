import { ApiError } from '../../errors/ApiError.js';
import { acceptBinaryBody } from '../../http/binaryBody.js';
import { IMAGE_PARAMS, IMAGE_QUERY, MAX_IMAGE_BYTES } from '../images/schemas.js';
import { findPhotoBytes } from './photoQueries.js';
import { removeRecipePhoto, setRecipePhoto } from './photoService.js';
import { RECIPE, RECIPE_PARAMS } from './schemas.js';

export function registerRecipePhotoRoutes(app, context) {
  acceptBinaryBody(app);

  app.put('/recipes/:id/photo', {
    bodyLimit: MAX_IMAGE_BYTES,
    schema: {
      consumes: ['image/*'],
      summary: 'Set the photo of a personal recipe',
      description: 'The body is the image file, at most 15 MB and 50 megapixels.',
      params: RECIPE_PARAMS,
      response: { 200: RECIPE },
    },
    handler: ({ body, params, userId }) =>
      setRecipePhoto(context, { ...params, userId, bytes: body }),
  });

  app.delete('/recipes/:id/photo', {
    schema: {
      summary: 'Remove the photo of a personal recipe',
      params: RECIPE_PARAMS,
      response: { 200: RECIPE },
    },
    handler: ({ params, userId }) => removeRecipePhoto(context, { ...params, userId }),
  });

  app.get('/me/images/:id', {
    schema: {
      summary: 'Download the photo of a personal recipe as WebP',
      params: IMAGE_PARAMS,
      querystring: IMAGE_QUERY,
    },
    handler: async ({ params, query, userId }, reply) => {
      const photo = await findPhotoBytes(context.db, { ...params, ...query, userId });
      if (!photo) throw new ApiError('IMAGE_NOT_FOUND', params);
      reply.headers({
        'cache-control': 'private, max-age=31536000, immutable',
        vary: 'Authorization, Origin',
      });
      return reply.type('image/webp').send(photo.bytes);
    },
  });
}
