import { useLinkTo } from '@react-navigation/native';
import { useCallback } from 'react';
import { useMarkNotificationReadMutation } from './api';

/** Returns a function that marks a notification as read and opens its subject. */
export function useOpenNotification() {
  const openPath = useLinkTo();
  const [markRead] = useMarkNotificationReadMutation();

  return useCallback(
    ({ id, path, isRead }) => {
      if (!isRead) markRead(id);
      try {
        openPath(path);
      } catch {
        // A newer server can send a path that this version of the app has no screen for.
        openPath('/notifications');
      }
    },
    [markRead, openPath],
  );
}
