import { Text as NativeText } from 'react-native';
import { useTheme } from '../../../theme';
import { useStyles } from './styles';

/** `variant` is a key of ./styles.js, and `color` is a key of the theme's colours. */
export function Text({ variant = 'body', color, isCentered, style, ...props }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <NativeText
      style={[
        styles[variant],
        color && { color: colors[color] },
        isCentered && styles.centered,
        style,
      ]}
      {...props}
    />
  );
}
