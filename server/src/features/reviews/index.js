import { registerReviewAdminRoutes } from './adminRoutes.js';
import { registerReviewRoutes } from './routes.js';

export const reviewsFeature = { routes: [registerReviewRoutes, registerReviewAdminRoutes] };
