import { View } from 'react-native';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

/** A checkbox if `isSelected` is a boolean, otherwise a button. `isRemovable` adds a cross. */
export function Chip({ label, icon, isSelected, isRemovable, ...props }) {
  const styles = useStyles();
  const isFilled = isSelected || isRemovable;
  const color = isFilled ? 'onPrimary' : 'heading';
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      aria-label={isRemovable ? `Remove ${label}` : label}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, isFilled && styles.filled]}>
        {icon && <Icon name={icon} size={15} color={color} />}
        <Text variant="label" color={color} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {isRemovable && <Icon name="close" size={15} color={color} />}
      </View>
    </Touchable>
  );
}
