export * from './fakeServer';
export * from './renderApp';
