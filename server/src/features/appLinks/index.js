import { registerAppLinkRoutes } from './routes.js';

export const appLinksFeature = { routes: [registerAppLinkRoutes] };
