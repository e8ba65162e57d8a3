import { registerSuggestionRoutes } from './routes.js';

export const suggestionsFeature = { routes: [registerSuggestionRoutes] };
