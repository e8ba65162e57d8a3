import { registerRecipeAdminRoutes } from './adminRoutes.js';
import { registerRecipePhotoRoutes } from './photoRoutes.js';
import { registerRecipeRoutes } from './routes.js';

export const recipesFeature = {
  routes: [registerRecipeRoutes, registerRecipePhotoRoutes, registerRecipeAdminRoutes],
};
