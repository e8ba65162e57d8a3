import { useNavigation } from '@react-navigation/native';
import { IconButton } from '../../../components';

export function NotificationBell() {
  const navigation = useNavigation();
  return (
    <IconButton
      variant="onBrand"
      icon="notifications-outline"
      label="Notifications"
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
