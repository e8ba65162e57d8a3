import { registerUserRoutes } from './routes.js';

export const usersFeature = { routes: [registerUserRoutes] };
