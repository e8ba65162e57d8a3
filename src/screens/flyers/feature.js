export const flyersFeature = {};
