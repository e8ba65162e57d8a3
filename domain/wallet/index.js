export * from './cards.js';
export * from './payTokens.js';
