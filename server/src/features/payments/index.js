export const paymentsFeature = { routes: [] };
