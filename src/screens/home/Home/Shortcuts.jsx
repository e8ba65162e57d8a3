import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { IconTile, Text, Touchable } from '../../../components';
import { useConfig } from '../../../utils/config';
import { useStyles } from './styles';

const USER_SHORTCUTS = [
  { routeName: 'Pay', label: 'Pay', icon: 'qr-code-outline', feature: 'wallet' },
  { routeName: 'Rewards', label: 'Rewards', icon: 'gift-outline' },
  {
    routeName: 'OnlineShop',
    label: 'Shop online',
    icon: 'bag-handle-outline',
    feature: 'ordering',
  },
  { routeName: 'Statement', label: 'Statement', icon: 'receipt-outline' },
];

function listGuestShortcuts(storeId) {
  return [
    { routeName: 'Offers', params: { storeId }, label: 'Offers', icon: 'pricetags-outline' },
    { routeName: 'Stores', label: 'Find a store', icon: 'navigate-outline' },
    { routeName: 'Recipes', label: 'Meal ideas', icon: 'bulb-outline' },
  ];
}

export function Shortcuts({ isSignedIn, storeId }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { features } = useConfig();
  const shortcuts = isSignedIn
    ? USER_SHORTCUTS.filter(({ feature }) => !feature || features[feature])
    : listGuestShortcuts(storeId);

  return (
    <View style={styles.shortcuts}>
      {shortcuts.map(({ routeName, params, label, icon }) => (
        <Touchable
          key={routeName}
          aria-label={label}
          onPress={() => navigation.navigate(routeName, params)}
          style={styles.shortcut}
        >
          <IconTile icon={icon} />
          <Text variant="small" color="heading" isCentered maxFontSizeMultiplier={1.2}>
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}
