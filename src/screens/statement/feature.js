export const statementFeature = {};
