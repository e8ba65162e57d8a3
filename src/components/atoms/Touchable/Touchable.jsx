import { Pressable } from 'react-native';
import { useStyles } from './styles';

/** A Pressable with the button role, the minimum touch target, and pressed and disabled states. */
export function Touchable({ style, disabled, ...props }) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
