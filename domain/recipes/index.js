export * from './ingredientLines.js';
export * from './limits.js';
export * from './matching.js';
export * from './scaling.js';
export * from './suggestions.js';
