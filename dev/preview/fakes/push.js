import { createPushHistory } from '../../../src/services/pushHistory';
import { createFakePermission } from './permission';

/**
 * State:
 * - `pushPermission`: see permission.js.
 * - `isPushRegistered`: true between `register` and `unregister`.
 * - `incomingNotification`: set it to `{ id, title, body, path }` to script a notification. New
 *   notifications from the server's inbox pass through it too.
 * - `tappedNotification`: set it to `{ id, path }` to tap one. An initial value launches the app.
 */
export function createFakePushService(device, storage) {
  const history = createPushHistory(storage);

  return {
    ...createFakePermission(device, 'pushPermission'),
    async register() {
      device.update({ isPushRegistered: true });
      return 'fake-push-token';
    },
    async unregister() {
      device.update({ isPushRegistered: false });
      await history.clear();
    },
    async receiveInbox({ items }) {
      const newNotifications = await history.recordNotifications(items);
      if (device.state.pushPermission !== 'granted') return;
      for (const incomingNotification of newNotifications) device.update({ incomingNotification });
    },
    onReceive: (listener) => device.subscribe('incomingNotification', listener),
    onOpen(listener) {
      if (device.state.tappedNotification) listener(device.state.tappedNotification);
      return device.subscribe('tappedNotification', listener);
    },
  };
}
