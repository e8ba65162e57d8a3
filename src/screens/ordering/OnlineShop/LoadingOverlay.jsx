import { ActivityIndicator, View } from 'react-native';
import { Text } from '../../../components';
import { useTheme } from '../../../theme';
import { useStyles } from './styles';

export function LoadingOverlay() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.overlay}>
      <ActivityIndicator size="large" color={colors.primary} aria-hidden />
      <Text color="onSurfaceVariant">Opening the shop…</Text>
    </View>
  );
}
