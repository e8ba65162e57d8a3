export * from './promotions.js';
export * from './validity.js';
