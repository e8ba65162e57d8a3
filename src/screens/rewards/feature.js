export const rewardsFeature = {};
