import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../../utils/session/slice';
import { reviewApi } from './api';

const INITIAL_STATE = { reviewedAppVersion: null };

export const reviewSlice = createSlice({
  name: 'review',
  initialState: INITIAL_STATE,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(signedOut, () => INITIAL_STATE)
      .addMatcher(reviewApi.endpoints.createReview.matchFulfilled, (state, { payload }) => ({
        reviewedAppVersion: payload.appVersion,
      })),
  selectors: { selectReviewedAppVersion: (state) => state.reviewedAppVersion },
});

export const { selectReviewedAppVersion } = reviewSlice.selectors;
