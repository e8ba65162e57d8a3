import { View } from 'react-native';
import { useTheme } from '../../../theme';
import { Icon } from '../../atoms/Icon/Icon';
import { IconButton } from '../../atoms/IconButton/IconButton';
import { Text } from '../../atoms/Text/Text';
import { Touchable } from '../../atoms/Touchable/Touchable';
import { useStyles } from './styles';

/** `tone` is primary, success, warning or error. `action` is `{ label, onPress }`. */
export function Notice({
  message,
  icon = 'information-circle-outline',
  tone = 'primary',
  action,
  onDismiss,
  style,
  ...props
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View
      style={[styles.notice, { backgroundColor: colors[`${tone}Container`] }, style]}
      {...props}
    >
      <Icon name={icon} color={tone} />
      <Text variant="label" color={tone} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="label" color={tone} style={styles.actionLabel}>
            {action.label}
          </Text>
        </Touchable>
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          color={tone}
          onPress={onDismiss}
          style={styles.dismiss}
        />
      )}
    </View>
  );
}
