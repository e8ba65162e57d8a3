import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../../utils/session/slice';

export const notificationInvitationSlice = createSlice({
  name: 'notificationInvitation',
  initialState: { isShown: false },
  reducers: { invitationShown: () => ({ isShown: true }) },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({ isShown: false })),
  selectors: { selectIsInvitationShown: (state) => state.isShown },
});

export const { invitationShown } = notificationInvitationSlice.actions;
export const { selectIsInvitationShown } = notificationInvitationSlice.selectors;
