import { Inbox } from './Inbox';
import { NOTIFICATION_LISTENERS } from './listeners';
import { NotificationEffects } from './NotificationEffects';
import { NotificationSettings } from './NotificationSettings';
import { notificationInvitationSlice } from './slice';

const signInPrompt = {
  title: 'Notifications',
  icon: 'notifications-outline',
  hint: 'Hear about offers, store news, shared lists and your orders.',
};

export const notificationsFeature = {
  routes: [
    { name: 'Inbox', path: 'notifications', component: Inbox, signInPrompt },
    {
      name: 'NotificationSettings',
      path: 'notifications/settings',
      component: NotificationSettings,
      signInPrompt,
    },
  ],
  persistedSlices: [{ slice: notificationInvitationSlice }],
  listeners: NOTIFICATION_LISTENERS,
  Effects: NotificationEffects,
};
