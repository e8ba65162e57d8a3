import { DrawerContentScrollView, useDrawerStatus } from '@react-navigation/drawer';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { BrandGradient, Divider, Icon, Logo, Text, Touchable } from '../../components';
import { useSignOut } from '../../screens/auth/useSignOut';
import { useConfig } from '../../utils/config';
import { selectUser } from '../../utils/session/slice';
import { useStyles } from './styles';

const MENU_ITEMS = [
  { routeName: 'Wallet', label: 'Wallet', icon: 'wallet-outline', feature: 'wallet' },
  { routeName: 'Statement', label: 'Statement', icon: 'receipt-outline' },
  { routeName: 'Rewards', label: 'Rewards', icon: 'gift-outline' },
  {
    routeName: 'OnlineShop',
    label: 'Shop online',
    icon: 'bag-handle-outline',
    feature: 'ordering',
  },
  { routeName: 'Bookings', label: 'My bookings', icon: 'ticket-outline' },
  { routeName: 'Inbox', label: 'Notifications', icon: 'notifications-outline' },
  { routeName: 'Profile', label: 'Profile', icon: 'person-outline' },
];

function MenuItem({ label, icon, color, onPress }) {
  const styles = useStyles();
  return (
    <Touchable onPress={onPress} style={styles.item}>
      <Icon name={icon} size={22} color={color} />
      <Text variant="strong" color={color} style={styles.texts}>
        {label}
      </Text>
    </Touchable>
  );
}

export function DrawerMenu({ navigation }) {
  const styles = useStyles();
  const user = useSelector(selectUser);
  const { features } = useConfig();
  const confirmSignOut = useSignOut();
  const isClosed = useDrawerStatus() === 'closed';

  function openRoute(routeName) {
    navigation.closeDrawer();
    navigation.navigate(routeName);
  }

  function handleSignOut() {
    navigation.closeDrawer();
    confirmSignOut();
  }

  return (
    <View aria-hidden={isClosed} collapsable={false} style={styles.menu}>
      {/* The open menu replaces the gradient header behind the status bar. */}
      {!isClosed && <StatusBar style="auto" />}
      <DrawerContentScrollView contentContainerStyle={styles.content}>
        <BrandGradient style={styles.banner}>
          <Logo size={52} />
          <View style={styles.texts}>
            <Text variant="title" color="onBrand">
              Bilberry
            </Text>
            <Text color="onBrand" numberOfLines={2}>
              {user ? user.displayName || user.email : 'Browsing as a guest'}
            </Text>
          </View>
        </BrandGradient>
        {MENU_ITEMS.filter(({ feature }) => !feature || features[feature]).map(
          ({ routeName, label, icon }) => (
            <MenuItem
              key={routeName}
              label={label}
              icon={icon}
              onPress={() => openRoute(routeName)}
            />
          ),
        )}
        <Divider />
        {user ? (
          <MenuItem label="Sign out" icon="log-out-outline" color="error" onPress={handleSignOut} />
        ) : (
          <MenuItem
            label="Sign in or join"
            icon="log-in-outline"
            color="primary"
            onPress={() => openRoute('SignIn')}
          />
        )}
      </DrawerContentScrollView>
    </View>
  );
}
