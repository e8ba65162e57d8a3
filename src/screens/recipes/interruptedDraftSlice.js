import { createSlice } from '@reduxjs/toolkit';
import { signedIn, signedOut } from '../../utils/session/slice';

/**
 * The editor's unsaved values when a session expired: `{ userId, recipeId, draft }`, without a
 * `recipeId` for a new recipe. They are erased unless the same user is the next to sign in.
 */
export const interruptedDraftSlice = createSlice({
  name: 'interruptedDraft',
  initialState: {},
  reducers: {
    draftInterrupted: (state, { payload }) => payload,
    draftRestored: () => ({}),
  },
  extraReducers: (builder) =>
    builder
      .addCase(signedIn, (state, { payload: { user } }) => (user.id === state.userId ? state : {}))
      .addCase(signedOut, () => ({})),
  selectors: {
    selectInterruptedDraft: (state, recipeId) =>
      state.recipeId === recipeId ? state.draft : undefined,
  },
});

export const { draftInterrupted, draftRestored } = interruptedDraftSlice.actions;
export const { selectInterruptedDraft } = interruptedDraftSlice.selectors;
