import { View } from 'react-native';
import { Text } from '../../../components';
import { useStyles } from './styles';

/** A `label` with its `value` at the right, which screen readers read together. */
export function FigureRow({ label, value, variant = 'body', valueColor }) {
  const styles = useStyles();
  return (
    <View accessible style={styles.row}>
      <Text variant={variant} style={styles.label}>
        {label}
      </Text>
      <Text variant={variant} color={valueColor} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}
