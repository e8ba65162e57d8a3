import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

/** A TextInput with `label` above and `errorMessage` below. Without `label`, pass `aria-label`. */
export function TextField({
  label,
  icon,
  errorMessage,
  isInvalid = Boolean(errorMessage),
  trailing,
  style,
  inputStyle,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleFocus(event) {
    setIsFocused(true);
    onFocus?.(event);
  }

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <View style={[styles.field, style]}>
      {label && <Text variant="label">{label}</Text>}
      <View style={[styles.box, isFocused && styles.focused, isInvalid && styles.invalid]}>
        {icon && <Icon name={icon} color="onSurfaceVariant" style={styles.icon} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.onSurfaceVariant}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, props.multiline && styles.multiline, inputStyle]}
          {...props}
        />
        {trailing}
      </View>
      {Boolean(errorMessage) && (
        <Text role="alert" aria-live="polite" variant="caption" color="error">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}
