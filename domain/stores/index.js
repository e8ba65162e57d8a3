export * from './distance.js';
export * from './openingHours.js';
export * from './storeTime.js';
