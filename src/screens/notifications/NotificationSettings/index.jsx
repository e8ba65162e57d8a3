import {
  Card,
  PermissionPrompt,
  QueryFallback,
  RowCard,
  Screen,
  SettingsRow,
  Text,
  Toggle,
} from '../../../components';
import { useServices } from '../../../services/useServices';
import { useConfig } from '../../../utils/config';
import { usePermission } from '../../../utils/hooks/usePermission';
import { useNotificationPreferences, useUpdateNotificationPreferencesMutation } from '../api';
import { KIND_APPEARANCES } from '../kinds';
import { ProfileNotice } from './ProfileNotice';

const TOGGLES = [
  { kind: 'offers', title: 'Offers', hint: 'Matched to your tastes and lists, once a day at most' },
  { kind: 'storeNews', title: 'Store news', hint: 'Flyers, special hours and announcements' },
  { kind: 'lists', title: 'List changes', hint: 'When someone changes a shared list' },
  { kind: 'orders', title: 'Orders', hint: 'The progress of your online orders' },
];

export function NotificationSettings() {
  const permission = usePermission(useServices().push);
  const { features } = useConfig();
  const toggles = TOGGLES.filter(({ kind }) => kind !== 'orders' || features.ordering);
  const query = useNotificationPreferences();
  const preferences = query.data;
  // Unlike a submission, the mutation accepts a second toggle while the first is being saved.
  const [updatePreferences, { error, originalArgs }] = useUpdateNotificationPreferencesMutation();
  const update = { error, refetch: () => updatePreferences(originalArgs) };

  return (
    <Screen title="Notification settings" requests={[update, query]}>
      {!permission.isLoading && !permission.isGranted && (
        <Card isFlush>
          <PermissionPrompt
            permission={permission}
            icon={permission.isDenied ? 'notifications-off-outline' : 'notifications-outline'}
            title={permission.isDenied ? 'Notifications are off' : 'Hear it first'}
            hint="Allow notifications to see these without opening the app."
            deniedHint="Allow notifications for Bilberry in your phone's settings to choose what you hear about."
            requestLabel="Allow notifications"
          />
        </Card>
      )}
      {preferences ? (
        <>
          <RowCard>
            {toggles.map(({ kind, title, hint }) => (
              <SettingsRow
                key={kind}
                icon={KIND_APPEARANCES[kind].icon}
                title={title}
                hint={hint}
                control={
                  <Toggle
                    label={title}
                    value={preferences[kind]}
                    disabled={permission.isDenied}
                    onValueChange={(isOn) => updatePreferences({ [kind]: isOn })}
                  />
                }
              />
            ))}
          </RowCard>
          <ProfileNotice preferences={preferences} />
          <Text variant="caption">
            We always tell you if a store cancels your booking. We never use your purchases to
            choose what to send you.
          </Text>
        </>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
