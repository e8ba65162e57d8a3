import { ActivityIndicator } from 'react-native';
import { useTheme } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

const CONTENT_COLORS = {
  filled: 'onPrimary',
  outlined: 'primary',
  plain: 'primary',
  onBrand: 'brand',
  danger: 'onPrimary',
  dangerOutlined: 'error',
};

/** `variant` is a key of CONTENT_COLORS. `isPending` shows a spinner and ignores presses. */
export function Button({ label, icon, variant = 'filled', isPending, onPress, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isPending}
      onPress={isPending ? undefined : onPress}
      style={[styles.button, styles[variant], style]}
      {...props}
    >
      {isPending && <ActivityIndicator color={colors[color]} aria-hidden />}
      {icon && !isPending && <Icon name={icon} color={color} />}
      <Text variant="strong" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}
