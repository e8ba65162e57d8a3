import { StyleSheet, useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS, SHARED_TOKENS } from './tokens';

const LIGHT_THEME = { ...SHARED_TOKENS, isDark: false, colors: LIGHT_COLORS };
const DARK_THEME = { ...SHARED_TOKENS, isDark: true, colors: DARK_COLORS };

/** Returns the theme of the current system setting. */
export function useTheme() {
  return useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
}

/** Returns a `useStyles` hook for the style sheet that `buildStyles(theme)` describes. */
export function createStyles(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
