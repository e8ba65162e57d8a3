export const rewardsFeature = { routes: [] };
