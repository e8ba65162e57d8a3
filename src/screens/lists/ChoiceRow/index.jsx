import { View } from 'react-native';
import { Icon, Text, Touchable } from '../../../components';
import { useStyles } from './styles';

const ICONS = {
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
  radio: { checked: 'radio-button-on', unchecked: 'radio-button-off' },
};

/** A row of a flush Card. `role` is a key of ICONS. */
export function ChoiceRow({ role, isChecked, image, title, hint, trailing, onPress }) {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={isChecked} onPress={onPress} style={styles.row}>
      <Icon
        name={isChecked ? ICONS[role].checked : ICONS[role].unchecked}
        size={24}
        color={isChecked ? 'primary' : 'outline'}
      />
      {image}
      <View style={styles.texts}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {Boolean(hint) && (
          <Text variant="caption" numberOfLines={2}>
            {hint}
          </Text>
        )}
      </View>
      {trailing && <View>{trailing}</View>}
    </Touchable>
  );
}
