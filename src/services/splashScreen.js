import * as SplashScreen from 'expo-splash-screen';

// The library requires this call at module scope, before the first render.
SplashScreen.preventAutoHideAsync();

export const splashScreen = { hide: SplashScreen.hide };
