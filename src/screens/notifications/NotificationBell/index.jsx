import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { IconButton, Text } from '../../../components';
import { selectIsSignedIn } from '../../../utils/session/slice';
import { useInbox } from '../api';
import { useStyles } from './styles';

const MAX_DISPLAYED_COUNT = 99;

export function NotificationBell() {
  const styles = useStyles();
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectIsSignedIn);
  const { unreadCount } = useInbox({ skip: !isSignedIn, refetchOnMountOrArgChange: false });

  return (
    <IconButton
      variant="onBrand"
      icon="notifications-outline"
      label={unreadCount > 0 ? `Notifications, ${unreadCount} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Inbox')}
    >
      {unreadCount > 0 && (
        <View style={styles.badge}>
          <Text variant="small" color="onBrand" maxFontSizeMultiplier={1.2} style={styles.count}>
            {unreadCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : unreadCount}
          </Text>
        </View>
      )}
    </IconButton>
  );
}
