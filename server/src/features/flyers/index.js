export const flyersFeature = { routes: [] };
