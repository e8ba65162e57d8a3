export const walletFeature = {};
