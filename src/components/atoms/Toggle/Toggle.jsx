import { Switch } from 'react-native';
import { useTheme } from '../../../theme';

/** The platform's switch in the theme's colours. `label` is read by screen readers. */
export function Toggle({ label, disabled, ...props }) {
  const { colors } = useTheme();
  // Custom colours replace the platform's disabled colours.
  const trackColor = disabled
    ? { false: colors.outlineVariant, true: colors.outlineVariant }
    : { false: colors.outline, true: colors.primary };
  return (
    <Switch
      // Unlike View, Switch does not translate aria-label for the native component.
      accessibilityLabel={label}
      disabled={disabled}
      trackColor={trackColor}
      thumbColor={colors.onBrand}
      activeThumbColor={colors.onBrand}
      {...props}
    />
  );
}
