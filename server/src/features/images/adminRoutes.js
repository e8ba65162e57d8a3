import { acceptBinaryBody } from '../../http/binaryBody.js';
import { registerRecordRoutes } from '../../http/recordRoutes.js';
import { deleteImage, findImage, listImages } from './queries.js';
import { IMAGE, IMAGE_PARAMS, MAX_IMAGE_BYTES } from './schemas.js';
import { describeImage, publishImage } from './service.js';

export function registerImageAdminRoutes(app, context) {
  const { db, config } = context;
  acceptBinaryBody(app);

  app.post('/admin/images', {
    config: { access: 'admin' },
    bodyLimit: MAX_IMAGE_BYTES,
    schema: {
      consumes: ['image/*'],
      summary: 'Upload an image',
      description: 'The body is the image file, at most 15 MB and 50 megapixels.',
      response: { 201: IMAGE },
    },
    handler: async (request, reply) =>
      reply.code(201).send(await publishImage(context, request.body)),
  });

  registerRecordRoutes(app, {
    url: '/admin/images',
    params: IMAGE_PARAMS,
    record: IMAGE,
    notFoundCode: 'IMAGE_NOT_FOUND',
    summaries: {
      list: 'List the images',
      read: 'Read the URL and dimensions of an image',
      withdraw: 'Delete an image',
    },
    listRecords: (range) => listImages(db, range),
    findRecord: (id) => findImage(db, id),
    withdrawRecord: (id) => deleteImage(db, id),
    describeRecord: (image) => describeImage(config, image),
  });
}
