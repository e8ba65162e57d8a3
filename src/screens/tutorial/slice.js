import { createSlice } from '@reduxjs/toolkit';

/** It belongs to the phone rather than the user, so signing out does not reset it. */
export const tutorialSlice = createSlice({
  name: 'tutorial',
  initialState: { isDone: false },
  reducers: { firstLaunchHandled: () => ({ isDone: true }) },
  selectors: { selectIsTutorialDone: (state) => state.isDone },
});

export const { firstLaunchHandled } = tutorialSlice.actions;
export const { selectIsTutorialDone } = tutorialSlice.selectors;
