import { memo } from 'react';
import { View } from 'react-native';
import { IconTile, Text, Touchable } from '../../../components';
import { KIND_APPEARANCES } from '../kinds';
import { useStyles } from './styles';

export const NotificationRow = memo(function NotificationRow({ notification, timeLabel, onOpen }) {
  const styles = useStyles();
  const { kind, title, body, isRead } = notification;
  return (
    <Touchable
      aria-label={`${isRead ? '' : 'Unread, '}${title}, ${body}, ${timeLabel}`}
      onPress={() => onOpen(notification)}
      style={styles.row}
    >
      <IconTile icon="notifications-outline" {...KIND_APPEARANCES[kind]} />
      <View style={styles.texts}>
        <Text variant="strong" style={!isRead && styles.unreadTitle}>
          {title}
        </Text>
        <Text color={isRead ? 'onSurfaceVariant' : 'onSurface'}>{body}</Text>
        <Text variant="small">{timeLabel}</Text>
      </View>
      <View style={[styles.dot, !isRead && styles.unreadDot]} />
    </Touchable>
  );
});
