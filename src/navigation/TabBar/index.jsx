import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { View } from 'react-native';
import { Icon, TabList, Text, Touchable } from '../../components';
import { TAB_ROUTES } from '../routes';
import { useStyles } from './styles';

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      <TabList style={styles.tabs}>
        {TAB_ROUTES.map(({ name, icon }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'onSurfaceVariant';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <Icon name={isSelected ? icon : `${icon}-outline`} size={22} color={color} />
              <Text variant="small" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </TabList>
    </View>
  );
}
