import { isSessionEnd } from '../../utils/session/slice';
import { createInvalidationListener } from '../../utils/socket/listeners';
import { notificationsApi } from './api';

export const NOTIFICATION_LISTENERS = [
  createInvalidationListener('inbox:changed', ['Inbox']),
  {
    matcher: notificationsApi.endpoints.getInbox.matchFulfilled,
    effect: ({ payload }, { extra: { push } }) => push.receiveInbox(payload.pages[0]),
  },
  { matcher: isSessionEnd, effect: (action, { extra: { push } }) => push.unregister() },
];
