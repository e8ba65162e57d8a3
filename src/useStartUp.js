import { setupListeners } from '@reduxjs/toolkit/query/react';
import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { FEATURES } from './screens/features';
import { useServices } from './services/useServices';
import {
  connectivityChanged,
  foregroundChanged,
  selectIsOnline,
  selectIsReady,
  selectIsRehydrated,
  stateRestored,
} from './utils/appStatus';
import { restoreSession } from './utils/session/thunks';

function restoreState() {
  return async (dispatch) => {
    await dispatch(restoreSession());
    for (const feature of FEATURES) {
      if (feature.restoreState) await dispatch(feature.restoreState());
    }
    dispatch(stateRestored());
  };
}

/** Reports the network and foreground status to the store. The thunk returns its clean-up. */
function observeDeviceStatus() {
  return (dispatch, getState, { appState, network }) =>
    setupListeners(dispatch, (_, { onFocus, onFocusLost, onOnline, onOffline }) => {
      const unsubscribeFromAppState = appState.subscribe((isForeground) => {
        dispatch(foregroundChanged(isForeground));
        dispatch(isForeground ? onFocus() : onFocusLost());
      });
      const unsubscribeFromNetwork = network.subscribe((isOnline) => {
        if (isOnline === selectIsOnline(getState())) return;
        dispatch(connectivityChanged(isOnline));
        dispatch(isOnline ? onOnline() : onOffline());
      });
      return () => {
        unsubscribeFromAppState();
        unsubscribeFromNetwork();
      };
    });
}

/** Loads the stored state, without any request, and returns true once screens may render. */
export function useStartUp() {
  const { splashScreen } = useServices();
  const dispatch = useDispatch();
  const isRehydrated = useSelector(selectIsRehydrated);
  const isReady = useSelector(selectIsReady);

  // Rehydration replaces the whole state, so nothing is dispatched before it.
  useEffect(() => {
    if (!isRehydrated) return undefined;
    dispatch(restoreState());
    return dispatch(observeDeviceStatus());
  }, [dispatch, isRehydrated]);

  useEffect(() => {
    if (isReady) splashScreen.hide();
  }, [splashScreen, isReady]);

  return isReady;
}
