import { registerAccountRoutes } from './routes.js';

export const accountFeature = { routes: [registerAccountRoutes] };
