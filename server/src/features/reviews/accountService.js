import { listUserReviews } from './queries.js';

export async function exportReviewsData(db, userId) {
  return { reviews: await listUserReviews(db, userId) };
}
