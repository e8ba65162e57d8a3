import { combineSlices, configureStore, createListenerMiddleware } from '@reduxjs/toolkit';
import { rememberReducer } from 'redux-remember';
import { FEATURES } from './screens/features';
import { appStatusSlice } from './utils/appStatus';
import { api } from './utils/http/api';
import { browsingCacheSlice, essentialCacheSlice } from './utils/http/offlineCache';
import { createPersistenceEnhancer } from './utils/persistence';
import { sessionEndListener } from './utils/session/listeners';
import { credentialsSlice, sessionSlice } from './utils/session/slice';

const PERSISTED_SLICES = [
  { slice: sessionSlice },
  { slice: essentialCacheSlice },
  { slice: browsingCacheSlice },
  ...FEATURES.flatMap((feature) => feature.persistedSlices ?? []),
];

const LISTENERS = [sessionEndListener, ...FEATURES.flatMap((feature) => feature.listeners ?? [])];

const rootReducer = combineSlices(
  api,
  appStatusSlice,
  credentialsSlice,
  ...FEATURES.flatMap((feature) => feature.slices ?? []),
  ...PERSISTED_SLICES.map(({ slice }) => slice),
);

/** Creates the store. Thunks and listeners receive `services` as their extra argument. */
export function createReduxStore(services) {
  const listenerMiddleware = createListenerMiddleware({ extra: services });
  for (const listener of LISTENERS) listenerMiddleware.startListening(listener);

  return configureStore({
    reducer: rememberReducer(rootReducer),
    middleware: (getDefaultMiddleware) =>
      // The two development checks traverse the offline caches on every action.
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware.middleware)
        .concat(api.middleware),
    enhancers: (getDefaultEnhancers) =>
      getDefaultEnhancers({ autoBatch: { type: 'tick' } }).concat(
        createPersistenceEnhancer(services.storage, PERSISTED_SLICES),
      ),
  });
}
