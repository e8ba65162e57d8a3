import { registerStoreAdminRoutes } from './adminRoutes.js';

export const storesFeature = { routes: [registerStoreAdminRoutes] };
