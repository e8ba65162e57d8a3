import { registerStoreAdminRoutes } from './adminRoutes.js';
import { registerStoreRoutes } from './routes.js';

export const storesFeature = { routes: [registerStoreRoutes, registerStoreAdminRoutes] };
