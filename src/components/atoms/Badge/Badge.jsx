import { View } from 'react-native';
import { useTheme } from '../../../theme';
import { Icon } from '../Icon/Icon';
import { Text } from '../Text/Text';
import { useStyles } from './styles';

/** `tone` is primary, success, warning or error. */
export function Badge({ label, icon, tone = 'primary', style }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Container`] }, style]}>
      {icon && <Icon name={icon} size={14} color={tone} />}
      <Text variant="small" color={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}
