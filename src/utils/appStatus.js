import { createSlice } from '@reduxjs/toolkit';
import { REMEMBER_REHYDRATED } from 'redux-remember';

export const appStatusSlice = createSlice({
  name: 'appStatus',
  initialState: { isRehydrated: false, isReady: false, isOnline: true, isForeground: true },
  reducers: {
    stateRestored(state) {
      state.isReady = true;
    },
    connectivityChanged(state, { payload: isOnline }) {
      state.isOnline = isOnline;
    },
    foregroundChanged(state, { payload: isForeground }) {
      state.isForeground = isForeground;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(REMEMBER_REHYDRATED, (state) => {
      state.isRehydrated = true;
    }),
  selectors: {
    selectIsRehydrated: (state) => state.isRehydrated,
    selectIsReady: (state) => state.isReady,
    selectIsOnline: (state) => state.isOnline,
    selectIsForeground: (state) => state.isForeground,
  },
});

export const { stateRestored, connectivityChanged, foregroundChanged } = appStatusSlice.actions;
export const { selectIsRehydrated, selectIsReady, selectIsOnline, selectIsForeground } =
  appStatusSlice.selectors;
