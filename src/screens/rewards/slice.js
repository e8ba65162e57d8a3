import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../../utils/session/slice';

/**
 * The redemption requests, `{ id, userId, rewardId }`, whose outcome the shopper has not seen. They
 * are persisted, so that a retry has the same `id` after leaving the screen or restarting the app.
 */
export const redemptionRequestsSlice = createSlice({
  name: 'redemptionRequests',
  initialState: [],
  reducers: {
    redemptionRequested(requests, { payload: request }) {
      requests.push(request);
    },
    redemptionResolved: (requests, { payload: id }) =>
      requests.filter((request) => request.id !== id),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => []),
  selectors: {
    selectUnresolvedRedemptionId: (requests, { userId, rewardId }) =>
      requests.find((request) => request.userId === userId && request.rewardId === rewardId)?.id,
  },
});

export const { redemptionRequested, redemptionResolved } = redemptionRequestsSlice.actions;
export const { selectUnresolvedRedemptionId } = redemptionRequestsSlice.selectors;
