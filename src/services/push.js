import * as BackgroundTask from 'expo-background-task';
import { randomUUID } from 'expo-crypto';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { SESSION_TOKEN_KEY } from '../utils/session/thunks';
import {
  configureForegroundDisplay,
  createChannels,
  displayNotification,
  subscribeToTaps,
  updateUnreadDisplay,
} from './pushDisplay';
import { createPushHistory } from './pushHistory';

const TASK_NAME = 'fetchInbox';
const TASK_INTERVAL_MINUTES = 15;
const PUSH_TOKEN_KEY = 'bilberry:pushToken';

/** Android 13 and later report 'denied' before the first prompt, with `canAskAgain` set. */
async function getPermission() {
  const { status, canAskAgain } = await getPermissionsAsync();
  return { status: status === 'denied' && canAskAgain ? 'undetermined' : status };
}

/** Android shows its prompt only if the app has a channel. */
async function requestPermission() {
  await createChannels();
  return requestPermissionsAsync();
}

/** False in Expo Go and on the iOS simulator. */
async function canRunBackgroundTasks() {
  return (await BackgroundTask.getStatusAsync()) === BackgroundTask.BackgroundTaskStatus.Available;
}

/**
 * Displays the server's inbox as local notifications, without a push vendor. The running app passes
 * each inbox that it fetches to `receiveInbox`; otherwise a background task fetches it. Call this
 * while the entry point loads, because the system runs that task without mounting the app.
 */
export function createPushService({ http, secureStorage, storage }) {
  const history = createPushHistory(storage);
  const receiveListeners = new Set();
  let lastOperation = Promise.resolve();

  /** The app and the background task can run at the same time, and they share the stored state. */
  function runSerially(runOperation) {
    lastOperation = lastOperation.then(runOperation, runOperation);
    return lastOperation;
  }

  async function displayInbox(inbox) {
    const newNotifications = await history.recordNotifications(inbox.items);
    if ((await getPermission()).status !== 'granted') return;
    await updateUnreadDisplay(inbox);
    for (const notification of newNotifications) {
      await displayNotification(notification);
      for (const listener of receiveListeners) listener(notification);
    }
  }

  async function fetchInbox() {
    const token = await secureStorage.getItem(SESSION_TOKEN_KEY);
    if (!token || (await getPermission()).status !== 'granted') return;
    const headers = { Authorization: `Bearer ${token}` };
    const response = await http.request({ url: '/notifications', headers });
    await displayInbox(response.data);
  }

  async function registerPhone() {
    await createChannels();
    if (await canRunBackgroundTasks()) {
      await BackgroundTask.registerTaskAsync(TASK_NAME, { minimumInterval: TASK_INTERVAL_MINUTES });
    }
    const pushToken = (await storage.getItem(PUSH_TOKEN_KEY)) ?? randomUUID();
    await storage.setItem(PUSH_TOKEN_KEY, pushToken);
    return pushToken;
  }

  async function unregisterPhone() {
    await Promise.all([history.clear(), storage.removeItem(PUSH_TOKEN_KEY)]);
    await updateUnreadDisplay({ items: [], unreadCount: 0 });
    if (await canRunBackgroundTasks()) await BackgroundTask.unregisterTaskAsync(TASK_NAME);
  }

  configureForegroundDisplay();
  defineTask(TASK_NAME, () =>
    runSerially(fetchInbox).then(
      () => BackgroundTask.BackgroundTaskResult.Success,
      () => BackgroundTask.BackgroundTaskResult.Failed,
    ),
  );

  return {
    getPermission,
    requestPermission,
    /** Starts background delivery and returns the token that identifies this phone. */
    register: () => runSerially(registerPhone),
    unregister: () => runSerially(unregisterPhone),
    /** `inbox` is the first page of GET /notifications. */
    receiveInbox: (inbox) => runSerially(() => displayInbox(inbox)),
    /** Calls `listener(notification)` once for each new notification. */
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => {
        receiveListeners.delete(listener);
      };
    },
    onOpen: subscribeToTaps,
  };
}
