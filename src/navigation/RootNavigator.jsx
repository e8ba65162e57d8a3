import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { FEATURES } from '../screens/features';
import { useServices } from '../services/useServices';
import { useTheme } from '../theme';
import { BackButton, CardButton } from './HeaderButtons';
import { MainNavigator } from './MainNavigator';
import { RouteFrame } from './RouteFrame';
import { LINKING_CONFIG, STACK_ROUTES } from './routes';

const Stack = createNativeStackNavigator();

const FEATURE_EFFECTS = FEATURES.flatMap((feature) => feature.Effects ?? []);
const BACK_ONLY_CONTEXT = { leadingButton: <BackButton /> };
const DEFAULT_CONTEXT = { ...BACK_ONLY_CONTEXT, trailingButton: <CardButton /> };

function buildNavigationTheme({ isDark, colors }) {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
  };
}

export function RootNavigator() {
  const { links } = useServices();
  const theme = useTheme();
  const [isReady, setIsReady] = useState(false);
  const linking = {
    config: LINKING_CONFIG,
    prefixes: links.prefixes,
    getInitialURL: links.getInitialUrl,
    subscribe: links.subscribe,
  };

  return (
    <NavigationContainer
      linking={linking}
      theme={buildNavigationTheme(theme)}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Main" component={MainNavigator} />
        {STACK_ROUTES.map(({ name, component, options, signInPrompt, hidesCardButton }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={options}
            layout={({ children }) => (
              <RouteFrame
                screenContext={hidesCardButton ? BACK_ONLY_CONTEXT : DEFAULT_CONTEXT}
                signInPrompt={signInPrompt}
              >
                {children}
              </RouteFrame>
            )}
          />
        ))}
      </Stack.Navigator>
      {isReady && FEATURE_EFFECTS.map((Effects, index) => <Effects key={index} />)}
    </NavigationContainer>
  );
}
