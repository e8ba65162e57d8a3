import { View } from 'react-native';
import { Text } from '../../../components';
import { useStyles } from './styles';

/** `variant` is that of the Text. */
export function PriceTag({ label, variant = 'label', style }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, style]}>
      <Text variant={variant} color="onPriceTag" maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
