export * from './fakeServer';
export * from './interactions';
export * from './memoryStorage';
export * from './renderApp';
export * from './switches';
