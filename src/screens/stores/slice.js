import { createSlice } from '@reduxjs/toolkit';
import { selectUser, signedOut } from '../../utils/session/slice';

const INITIAL_STATE = {
  // Kept after sign-in until the server has stored it.
  guestFavouriteStoreId: null,
  // The finder's cached results are keyed by this `{ lat, lng }`.
  lastPosition: null,
};

export const storesSlice = createSlice({
  name: 'stores',
  initialState: INITIAL_STATE,
  reducers: {
    guestFavouriteChanged(state, { payload: storeId }) {
      state.guestFavouriteStoreId = storeId;
    },
    positionChanged(state, { payload: position }) {
      state.lastPosition = position;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => INITIAL_STATE),
  selectors: {
    selectGuestFavouriteStoreId: (state) => state.guestFavouriteStoreId,
    selectLastPosition: (state) => state.lastPosition,
  },
});

export const { guestFavouriteChanged, positionChanged } = storesSlice.actions;
export const { selectGuestFavouriteStoreId, selectLastPosition } = storesSlice.selectors;

export function selectFavouriteStoreId(state) {
  return selectGuestFavouriteStoreId(state) ?? selectUser(state)?.favouriteStoreId ?? null;
}
