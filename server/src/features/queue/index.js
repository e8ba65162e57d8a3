export const queueFeature = { routes: [] };
