import { AccessibilityInfo, View } from 'react-native';
import { IconButton } from '../IconButton/IconButton';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

/** `label` completes the buttons' names: "Increase quantity" for the label "quantity". */
export function Stepper({ label, value, minimum, maximum, onChange }) {
  const styles = useStyles();

  function changeValue(newValue) {
    AccessibilityInfo.announceForAccessibility(`${label} ${newValue}`);
    onChange(newValue);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= minimum}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="subtitle" isCentered style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= maximum}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}
