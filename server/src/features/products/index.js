import { registerProductAdminRoutes } from './adminRoutes.js';
import { registerProductRoutes } from './routes.js';

export const productsFeature = { routes: [registerProductRoutes, registerProductAdminRoutes] };
