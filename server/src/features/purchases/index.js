import { registerPurchasePosRoutes } from './posRoutes.js';
import { registerPurchaseRoutes } from './routes.js';

export const purchasesFeature = { routes: [registerPurchaseRoutes, registerPurchasePosRoutes] };
