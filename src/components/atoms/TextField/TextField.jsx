import { useImperativeHandle, useRef, useState } from 'react';
import { TextInput, View } from 'react-native';
import { useTheme } from '../../../theme';
import { useAnnouncement } from '../../../utils/hooks/useAnnouncement';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './styles';
import { useAutoFocus } from './useAutoFocus';

/** A TextInput with `label` above and `errorMessage` below. Without `label`, pass `aria-label`. */
export function TextField({
  ref,
  label,
  icon,
  errorMessage,
  isInvalid = Boolean(errorMessage),
  trailing,
  style,
  inputStyle,
  autoFocus,
  onFocus,
  onBlur,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const inputRef = useRef(null);
  const hasNativeAutoFocus = useAutoFocus(inputRef, autoFocus);
  useImperativeHandle(ref, () => inputRef.current, []);
  useAnnouncement(errorMessage);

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
          ref={inputRef}
          aria-label={label}
          autoFocus={hasNativeAutoFocus}
          placeholderTextColor={colors.onSurfaceVariant}
          onFocus={handleFocus}
          onBlur={handleBlur}
          style={[styles.input, props.multiline && styles.multiline, inputStyle]}
          {...props}
        />
        {trailing}
      </View>
      {Boolean(errorMessage) && (
        <Text role="alert" variant="caption" color="error">
          {errorMessage}
        </Text>
      )}
    </View>
  );
}
