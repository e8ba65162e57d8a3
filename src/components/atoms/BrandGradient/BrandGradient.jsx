import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../../theme';
import { useStyles } from './styles';

const DIRECTION = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

/** A View with the gradient as its background. LinearGradient itself ignores `aria-*` on iOS. */
export function BrandGradient({ style, children, ...props }) {
  const styles = useStyles();
  const { brandGradient } = useTheme();
  return (
    <View style={[styles.container, style]} {...props}>
      <LinearGradient colors={brandGradient} style={StyleSheet.absoluteFill} {...DIRECTION} />
      {children}
    </View>
  );
}
