import { ApiError } from '../../errors/ApiError.js';
import { createPageLoader } from '../../http/pagination.js';
import {
  CURSOR,
  defineCollection,
  defineObject,
  INSTANT,
  NO_CONTENT,
  UUID,
} from '../../http/schemas.js';
import { deleteReview, findReview, listReviews } from './queries.js';
import { REVIEW, REVIEW_PARAMS } from './schemas.js';

const loadPage = createPageLoader({ pageSize: 100, keySchemas: { at: INSTANT, id: UUID } });

export function registerReviewAdminRoutes(app, { db }) {
  app.get('/admin/reviews', {
    config: { access: 'admin' },
    schema: {
      summary: 'List the reviews of the app, newest first',
      querystring: defineObject({}, { cursor: CURSOR }),
      response: { 200: defineCollection(REVIEW) },
    },
    handler: (request) => loadPage(request.query.cursor, (range) => listReviews(db, range)),
  });

  app.get('/admin/reviews/:id', {
    config: { access: 'admin' },
    schema: { summary: 'Read a review', params: REVIEW_PARAMS, response: { 200: REVIEW } },
    handler: async (request) => {
      const review = await findReview(db, request.params.id);
      if (!review) throw new ApiError('REVIEW_NOT_FOUND', request.params);
      return review;
    },
  });

  app.delete('/admin/reviews/:id', {
    config: { access: 'admin' },
    schema: { summary: 'Delete a review', params: REVIEW_PARAMS, response: { 204: NO_CONTENT } },
    handler: async (request, reply) => {
      const review = await deleteReview(db, request.params.id);
      if (!review) throw new ApiError('REVIEW_NOT_FOUND', request.params);
      return reply.code(204).send();
    },
  });
}
