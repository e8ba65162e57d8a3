import { ApiError } from '../../errors/ApiError.js';
import { findImageBytes } from './queries.js';
import { IMAGE_PARAMS, IMAGE_QUERY } from './schemas.js';

export function registerImageRoutes(app, { db }) {
  app.get('/images/:id', {
    config: { access: 'public' },
    schema: {
      summary: 'Download an image as WebP',
      params: IMAGE_PARAMS,
      querystring: IMAGE_QUERY,
    },
    handler: async (request, reply) => {
      const image = await findImageBytes(db, { ...request.params, ...request.query });
      if (!image) throw new ApiError('IMAGE_NOT_FOUND', request.params);
      reply.header('cache-control', 'public, max-age=31536000, immutable');
      return reply.type('image/webp').send(image.bytes);
    },
  });
}
