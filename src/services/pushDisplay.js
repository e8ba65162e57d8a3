import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const { DEFAULT, HIGH } = Notifications.AndroidImportance;

/** Android's channel for each notification kind. Users see the names in the system settings. */
const CHANNELS = {
  offers: { name: 'Offers', importance: DEFAULT },
  storeNews: { name: 'Store news', importance: DEFAULT },
  lists: { name: 'List changes', importance: DEFAULT },
  orders: { name: 'Orders', importance: HIGH },
  bookings: { name: 'Bookings', importance: HIGH },
};

// The open app shows its own message, so the system only adds a silent entry to its list.
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: false,
  shouldShowList: true,
  shouldPlaySound: false,
  shouldSetBadge: false,
};

export function configureForegroundDisplay() {
  Notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });
}

export async function createChannels() {
  if (Platform.OS !== 'android') return;
  await Promise.all(
    Object.entries(CHANNELS).map(([kind, channel]) =>
      Notifications.setNotificationChannelAsync(kind, channel),
    ),
  );
}

export function displayNotification({ id, kind, title, body, path }) {
  return Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { id, path } },
    trigger: { channelId: kind },
  });
}

/** Updates the app icon's badge, and dismisses the notifications that are not unread in `items`. */
export async function updateUnreadDisplay({ items, unreadCount }) {
  const unreadIds = items.filter(({ isRead }) => !isRead).map(({ id }) => id);
  for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
    if (!unreadIds.includes(request.identifier)) {
      await Notifications.dismissNotificationAsync(request.identifier);
    }
  }
  await Notifications.setBadgeCountAsync(unreadCount);
}

/** Calls `listener({ id, path })` for each tapped notification, also one that launched the app. */
export function subscribeToTaps(listener) {
  function handleResponse(response) {
    Notifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => subscription.remove();
}
