import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useSelector } from 'react-redux';
import { useToast } from '../../components';
import { useServices } from '../../services/useServices';
import { selectIsForeground, selectIsOnline } from '../../utils/appStatus';
import { selectIsSignedIn } from '../../utils/session/slice';
import { useInbox, useUpdatePushTokenMutation } from './api';
import { useOpenNotification } from './useOpenNotification';

// The inbox shows the notification itself. The others show a code that a toast could cover.
const ROUTES_WITHOUT_TOAST = ['Inbox', 'Card', 'LoyaltyCard', 'Pay'];

function shouldShowToast(notification, route) {
  if (route.name === 'ListDetail') return notification.path !== `/lists/${route.params.listId}`;
  return !ROUTES_WITHOUT_TOAST.includes(route.name);
}

/** Registers the phone, and handles the notifications that arrive or are tapped. */
export function NotificationEffects() {
  const { push } = useServices();
  const navigation = useNavigation();
  const showToast = useToast();
  const isSignedIn = useSelector(selectIsSignedIn);
  const isOnline = useSelector(selectIsOnline);
  const isForeground = useSelector(selectIsForeground);
  const openNotification = useOpenNotification();
  const [updatePushToken] = useUpdatePushTokenMutation();

  // An invalidated query is refetched only while it has a subscriber.
  useInbox({ skip: !isSignedIn });

  useEffect(() => {
    if (!isSignedIn || !isOnline) return;
    // The inbox works without a registration, and the next reconnection tries again.
    push
      .register()
      .then(updatePushToken)
      .catch((error) => console.warn(`Push registration failed: ${error.message}`));
  }, [push, updatePushToken, isSignedIn, isOnline]);

  const handleReceive = useEffectEvent((notification) => {
    if (!isForeground || !shouldShowToast(notification, navigation.getCurrentRoute())) return;
    showToast({
      message: `${notification.title}\n${notification.body}`,
      action: { label: 'View', onPress: () => openNotification(notification) },
    });
  });
  useEffect(() => push.onReceive((notification) => handleReceive(notification)), [push]);

  const handleOpen = useEffectEvent(openNotification);
  useEffect(() => push.onOpen((notification) => handleOpen(notification)), [push]);

  return null;
}
