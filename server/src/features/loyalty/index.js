import { registerLoyaltyAdminRoutes } from './adminRoutes.js';
import { registerLoyaltyRoutes } from './routes.js';

export const loyaltyFeature = { routes: [registerLoyaltyRoutes, registerLoyaltyAdminRoutes] };
