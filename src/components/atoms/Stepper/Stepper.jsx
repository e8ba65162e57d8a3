import { View } from 'react-native';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

/** `label` completes the buttons' names: "Increase quantity" for the label "quantity". */
export function Stepper({ label, value, minimum, maximum, onChange }) {
  const styles = useStyles();
  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <Text variant="subtitle" isCentered aria-live="polite" style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
