import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { Screen, SegmentedControl } from '../../../components';
import { Cookbooks } from '../Cookbooks';
import { Discover } from '../Discover';
import { MyRecipes } from '../MyRecipes';
import { useStyles } from './styles';

const Tab = createBottomTabNavigator();

function SectionBar({ state, navigation }) {
  const styles = useStyles();
  return (
    <View style={styles.sectionBar}>
      <SegmentedControl
        options={state.routeNames.map((name) => ({ value: name, label: name }))}
        value={state.routeNames[state.index]}
        onChange={(name) => navigation.navigate(name)}
      />
    </View>
  );
}

export function Recipes() {
  return (
    <Screen title="Recipes" subtitle="Cook with what you have" isScrollable={false}>
      <Tab.Navigator
        screenOptions={{ headerShown: false, tabBarPosition: 'top' }}
        tabBar={(props) => <SectionBar {...props} />}
      >
        <Tab.Screen name="Discover" component={Discover} />
        <Tab.Screen name="Mine" component={MyRecipes} />
        <Tab.Screen name="Cookbooks" component={Cookbooks} />
      </Tab.Navigator>
    </Screen>
  );
}
