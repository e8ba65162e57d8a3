import { registerSystemRoutes } from './routes.js';

export const systemFeature = { routes: [registerSystemRoutes] };
