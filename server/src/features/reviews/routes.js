import { REVIEW, REVIEW_INPUT } from './schemas.js';
import { createReview } from './service.js';

export function registerReviewRoutes(app, context) {
  app.post('/reviews', {
    config: { access: 'optional' },
    schema: {
      summary: 'Review the app, as a guest or signed in',
      body: REVIEW_INPUT,
      response: { 200: REVIEW, 201: REVIEW },
    },
    handler: async ({ body, userId, ip }, reply) => {
      const { review, isReplay } = await createReview(context, { ...body, userId, ipAddress: ip });
      return reply.code(isReplay ? 200 : 201).send(review);
    },
  });
}
