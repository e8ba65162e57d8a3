import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createDrawerNavigator } from '@react-navigation/drawer';
import { useWindowDimensions } from 'react-native';
import { NotificationBell } from '../screens/notifications/NotificationBell';
import { DrawerMenu } from './DrawerMenu';
import { MenuButton } from './HeaderButtons';
import { RouteFrame } from './RouteFrame';
import { TAB_ROUTES } from './routes';
import { TabBar } from './TabBar';

const Drawer = createDrawerNavigator();
const Tab = createBottomTabNavigator();

const DRAWER_WIDTH_RATIO = 0.8;
const MAX_DRAWER_WIDTH = 360;
const TAB_CONTEXT = {
  leadingButton: <MenuButton />,
  trailingButton: <NotificationBell />,
  hasTabBar: true,
};

function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TAB_ROUTES.map(({ name, component, signInPrompt }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          layout={({ children }) => (
            <RouteFrame screenContext={TAB_CONTEXT} signInPrompt={signInPrompt}>
              {children}
            </RouteFrame>
          )}
        />
      ))}
    </Tab.Navigator>
  );
}

export function MainNavigator() {
  const { width: windowWidth } = useWindowDimensions();
  const width = Math.min(windowWidth * DRAWER_WIDTH_RATIO, MAX_DRAWER_WIDTH);
  return (
    <Drawer.Navigator
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: { width },
        overlayAccessibilityLabel: 'Close menu',
      }}
      drawerContent={(props) => <DrawerMenu {...props} />}
    >
      <Drawer.Screen name="Tabs" component={TabNavigator} />
    </Drawer.Navigator>
  );
}
