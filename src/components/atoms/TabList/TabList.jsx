import { Platform, View } from 'react-native';

// iOS has no trait for the roles tab and tablist, and Android rejects the role tabbar.
const ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: 'tabbar' },
  default: { role: 'tablist' },
});

/** The parent of controls with the role tab, so that screen readers say "tab, 2 of 5". */
export function TabList(props) {
  return <View collapsable={false} {...ROLE_PROPS} {...props} />;
}
