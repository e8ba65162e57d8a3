export const tutorialFeature = {};
