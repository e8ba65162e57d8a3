import { Switch } from 'react-native';
import { useTheme } from '../../../theme';

/** The platform's switch in the theme's colours. `label` is read by screen readers. */
export function Toggle({ label, ...props }) {
  const { colors } = useTheme();
  return (
    <Switch
      aria-label={label}
      trackColor={{ false: colors.outline, true: colors.primary }}
      thumbColor={colors.onBrand}
      activeThumbColor={colors.onBrand}
      {...props}
    />
  );
}
