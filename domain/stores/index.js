export * from './storeTime.js';
