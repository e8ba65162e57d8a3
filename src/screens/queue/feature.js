export const queueFeature = {};
