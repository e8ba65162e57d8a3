import { ApiError } from '../../errors/ApiError.js';
import { acceptBinaryBody } from '../../http/binaryBody.js';
import { createPageLoader } from '../../http/pagination.js';
import { CURSOR, defineCollection, defineObject, NO_CONTENT } from '../../http/schemas.js';
import { deleteImage, listImages } from './queries.js';
import { IMAGE, IMAGE_PARAMS, MAX_IMAGE_BYTES } from './schemas.js';
import { describeImage, publishImage } from './service.js';

const loadImagePage = createPageLoader({ pageSize: 100, keySchemas: IMAGE_PARAMS.properties });

export function registerImageAdminRoutes(app, context) {
  const { db, config } = context;
  acceptBinaryBody(app);

  app.post('/admin/images', {
    config: { access: 'admin' },
    bodyLimit: MAX_IMAGE_BYTES,
    schema: {
      summary: 'Upload an image',
      description: 'The body is the image file, at most 15 MB and 50 megapixels.',
      response: { 201: IMAGE },
    },
    handler: async (request, reply) =>
      reply.code(201).send(await publishImage(context, request.body)),
  });

  app.get('/admin/images', {
    config: { access: 'admin' },
    schema: {
      summary: 'List the images',
      querystring: defineObject({}, { cursor: CURSOR }),
      response: { 200: defineCollection(IMAGE) },
    },
    handler: async (request) => {
      const page = await loadImagePage(request.query.cursor, (range) => listImages(db, range));
      return { ...page, items: page.items.map((image) => describeImage(config, image)) };
    },
  });

  app.delete('/admin/images/:id', {
    config: { access: 'admin' },
    schema: { summary: 'Delete an image', params: IMAGE_PARAMS, response: { 204: NO_CONTENT } },
    handler: async (request, reply) => {
      const image = await deleteImage(db, request.params.id);
      if (!image) throw new ApiError('IMAGE_NOT_FOUND', request.params);
      return reply.code(204).send();
    },
  });
}
