import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { buildInbox, buildNotification } from '../screens/notifications/testing';
import { createMemoryStorage } from '../testing/memoryStorage';
import { createPushService } from './push';

jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-background-task');
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  getPresentedNotificationsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setBadgeCountAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const NOTIFICATION = buildNotification();
const INBOX = buildInbox([NOTIFICATION]);

beforeEach(() => {
  jest.resetAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([]);
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTask.BackgroundTaskStatus.Available);
});

function createService({ storage = createMemoryStorage(), sessionToken = 'token' } = {}) {
  const http = { request: jest.fn().mockResolvedValue({ data: INBOX }) };
  const secureStorage = createMemoryStorage({ sessionToken });
  const push = createPushService({ http, secureStorage, storage });
  return { push, http, storage, runBackgroundTask: defineTask.mock.lastCall[1] };
}

/** Returns the service of a phone that has already fetched an empty inbox. */
async function createSyncedService() {
  const service = createService();
  await service.push.receiveInbox(buildInbox([]));
  return service;
}

function getDisplayedIds() {
  return Notifications.scheduleNotificationAsync.mock.calls.map(([{ identifier }]) => identifier);
}

test('the background task displays a new notification', async () => {
  const { runBackgroundTask } = await createSyncedService();

  await runBackgroundTask();

  expect(getDisplayedIds()).toEqual(['notification-1']);
});

test('displays once when the app and the background task run at the same time', async () => {
  const { push, runBackgroundTask } = await createSyncedService();

  await Promise.all([push.receiveInbox(INBOX), runBackgroundTask()]);

  expect(getDisplayedIds()).toEqual(['notification-1']);
});

test('does not display a notification again after a restart', async () => {
  const { push, storage } = await createSyncedService();
  await push.receiveInbox(INBOX);

  await createService({ storage }).push.receiveInbox(INBOX);

  expect(getDisplayedIds()).toEqual(['notification-1']);
});

test('does not display the notifications from before the sign-in', async () => {
  await createService().push.receiveInbox(INBOX);

  expect(getDisplayedIds()).toEqual([]);
});

test('displays nothing while the permission is denied', async () => {
  const { push } = await createSyncedService();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: false });

  await push.receiveInbox(INBOX);

  expect(getDisplayedIds()).toEqual([]);
});

test('dismisses a notification that was read elsewhere', async () => {
  const { push } = await createSyncedService();
  const request = { identifier: 'notification-1' };
  Notifications.getPresentedNotificationsAsync.mockResolvedValue([{ request }]);

  await push.receiveInbox(buildInbox([{ ...NOTIFICATION, isRead: true }]));

  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('notification-1');
});

test('the background task sends no request without a session', async () => {
  const { http, runBackgroundTask } = createService({ sessionToken: null });

  await runBackgroundTask();

  expect(http.request).not.toHaveBeenCalled();
});

test('a failed background task does not block the next one', async () => {
  const { http, runBackgroundTask } = await createSyncedService();
  http.request.mockRejectedValueOnce(new Error('Network error'));
  await runBackgroundTask();

  await runBackgroundTask();

  expect(getDisplayedIds()).toEqual(['notification-1']);
});

test("reports Android's status before the first prompt as undetermined", async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', canAskAgain: true });

  expect(await createService().push.getPermission()).toEqual({ status: 'undetermined' });
});

test('creates the channels before the prompt, which Android otherwise skips', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    channelCount = Notifications.setNotificationChannelAsync.mock.calls.length;
  });

  await createService().push.requestPermission();

  expect(channelCount).toBe(Platform.select({ android: 5, ios: 0 }));
});

test('registers no background task where the system restricts them', async () => {
  BackgroundTask.getStatusAsync.mockResolvedValue(BackgroundTask.BackgroundTaskStatus.Restricted);

  await createService().push.register();

  expect(BackgroundTask.registerTaskAsync).not.toHaveBeenCalled();
});

test('unregister stops the background task', async () => {
  await createService().push.unregister();

  expect(BackgroundTask.unregisterTaskAsync).toHaveBeenCalledWith('fetchInbox');
});

test('onOpen reports the notification that launched the app', () => {
  const request = { content: { data: { id: 'notification-1', path: '/bookings' } } };
  Notifications.getLastNotificationResponse.mockReturnValue({ notification: { request } });
  const listener = jest.fn();

  createService().push.onOpen(listener);

  expect(listener).toHaveBeenCalledWith({ id: 'notification-1', path: '/bookings' });
});
