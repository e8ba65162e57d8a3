export * from './fakeServer';
export * from './memoryStorage';
export * from './renderApp';
export * from './switches';
