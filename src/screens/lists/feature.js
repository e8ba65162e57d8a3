export const listsFeature = {};
