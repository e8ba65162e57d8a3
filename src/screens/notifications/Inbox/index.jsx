import { View } from 'react-native';
import {
  CardSegment,
  EmptyState,
  IconButton,
  QueryList,
  Screen,
  SectionTitle,
} from '../../../components';
import { formatNumber } from '../../../utils/formatting';
import { useNow } from '../../../utils/hooks/useNow';
import { useSubmission } from '../../../utils/http/useSubmission';
import { useInbox, useMarkInboxReadMutation } from '../api';
import { useOpenNotification } from '../useOpenNotification';
import { NotificationRow } from './NotificationRow';
import { PermissionNotice } from './PermissionNotice';
import { buildRows } from './rows';
import { useStyles } from './styles';

export function Inbox({ navigation }) {
  const styles = useStyles();
  const now = useNow();
  const { query, notifications, unreadCount } = useInbox();
  const openNotification = useOpenNotification();
  const [markInboxRead] = useMarkInboxReadMutation();
  const readUpdate = useSubmission((until) => markInboxRead(until).unwrap());

  const openSettings = () => navigation.navigate('NotificationSettings');
  const markAllAction = {
    label: 'Mark all as read',
    onPress: () => readUpdate.submit(notifications[0].createdAt),
  };

  function renderRow({ item: row, index }) {
    return (
      <>
        {row.isFirst && (
          <View style={[styles.sectionTitle, index > 0 && styles.laterSectionTitle]}>
            <SectionTitle
              title={row.sectionTitle}
              action={index === 0 && unreadCount > 0 && markAllAction}
            />
          </View>
        )}
        <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
          <NotificationRow
            notification={row.notification}
            timeLabel={row.timeLabel}
            onOpen={openNotification}
          />
        </CardSegment>
      </>
    );
  }

  return (
    <Screen
      title="Notifications"
      subtitle={unreadCount > 0 && `${formatNumber(unreadCount)} unread`}
      actions={
        <IconButton
          variant="onBrand"
          icon="settings-outline"
          label="Notification settings"
          onPress={openSettings}
        />
      }
      requests={[readUpdate, query]}
      isScrollable={false}
    >
      <QueryList
        query={query}
        items={notifications && buildRows(notifications, now)}
        keyExtractor={(row) => row.notification.id}
        renderItem={renderRow}
        isSegmented
        ListHeaderComponent={notifications?.length > 0 ? PermissionNotice : null}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title="No notifications yet"
            hint="Offers, store news, list changes and order updates will appear here."
            action={{ label: 'Choose what you hear about', onPress: openSettings }}
          />
        }
      />
    </Screen>
  );
}
