import { registerCookbookRoutes } from './routes.js';

export const cookbooksFeature = { routes: [registerCookbookRoutes] };
