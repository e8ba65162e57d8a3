export * from './cards.js';
export * from './points.js';
export * from './rewards.js';
