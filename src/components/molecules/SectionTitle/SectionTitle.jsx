import { View } from 'react-native';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { useStyles } from './styles';

/** `action` is `{ label, onPress }`. */
export function SectionTitle({ title, action }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text role="heading" variant="subtitle" style={styles.title}>
        {title}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
