import { useDispatch, useSelector } from 'react-redux';
import { useConfirmation, useToast } from '../../components';
import { useServices } from '../../services/useServices';
import {
  useLazyGetNotificationPreferencesQuery,
  useUpdateNotificationPreferencesMutation,
} from './api';
import { invitationShown, selectIsInvitationShown } from './slice';

/**
 * Returns `inviteToNotifications(store)`, which offers once to turn on offers and store news. It
 * does nothing if either is already on, or if the system permission is denied.
 */
export function useNotificationInvitation() {
  const { push, links } = useServices();
  const dispatch = useDispatch();
  const requestConfirmation = useConfirmation();
  const showToast = useToast();
  const isShown = useSelector(selectIsInvitationShown);
  const [fetchPreferences] = useLazyGetNotificationPreferencesQuery();
  const [updatePreferences] = useUpdateNotificationPreferencesMutation();

  async function shouldInvite() {
    if (isShown || (await push.getPermission()).status === 'denied') return false;
    const { data: preferences } = await fetchPreferences();
    return Boolean(preferences) && !preferences.offers && !preferences.storeNews;
  }

  async function enableNotifications() {
    if ((await push.requestPermission()).status !== 'granted') {
      const action = { label: 'Open settings', onPress: links.openSettings };
      showToast({ message: 'Notifications are turned off for Bilberry on this phone.', action });
      return;
    }
    const { error } = await updatePreferences({ offers: true, storeNews: true });
    showToast(
      error
        ? { message: error.message, action: { label: 'Retry', onPress: enableNotifications } }
        : { message: 'Offers and store news are on' },
    );
  }

  return async function inviteToNotifications(store) {
    if (!(await shouldInvite())) return;
    dispatch(invitationShown());
    const isAccepted = await requestConfirmation({
      title: `Hear from ${store.name}?`,
      message:
        'Get new flyers, special opening hours and offers that suit you. Offers come once a day at most, and never at night.',
      icon: 'notifications-outline',
      confirmLabel: 'Turn on',
      cancelLabel: 'Not now',
    });
    if (isAccepted) await enableNotifications();
  };
}
