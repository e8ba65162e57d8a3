import { registerRecordRoutes } from '../../http/recordRoutes.js';
import { INSTANT, UUID } from '../../http/schemas.js';
import { deleteReview, findReview, listReviews } from './queries.js';
import { REVIEW, REVIEW_PARAMS } from './schemas.js';

export function registerReviewAdminRoutes(app, { db }) {
  registerRecordRoutes(app, {
    url: '/admin/reviews',
    params: REVIEW_PARAMS,
    record: REVIEW,
    notFoundCode: 'REVIEW_NOT_FOUND',
    summaries: {
      list: 'List the reviews of the app, newest first',
      read: 'Read a review',
      withdraw: 'Delete a review',
    },
    listRecords: (range) => listReviews(db, range),
    findRecord: (id) => findReview(db, id),
    withdrawRecord: (id) => deleteReview(db, id),
    keySchemas: { at: INSTANT, id: UUID },
  });
}
