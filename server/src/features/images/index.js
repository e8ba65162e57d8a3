import { registerImageAdminRoutes } from './adminRoutes.js';
import { registerImageRoutes } from './routes.js';

export const imagesFeature = { routes: [registerImageRoutes, registerImageAdminRoutes] };
