import { Icon } from '../Icon/Icon';
import { TabList } from '../TabList/TabList';
import { Text } from '../Text/Text';
import { Touchable } from '../Touchable/Touchable';
import { useStyles } from './styles';

/** `options` is an array of `{ value, label, icon? }`. */
export function SegmentedControl({ options, value, onChange }) {
  const styles = useStyles();
  return (
    <TabList style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            {option.icon && <Icon name={option.icon} size={16} color={color} />}
            <Text variant="strong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </TabList>
  );
}
