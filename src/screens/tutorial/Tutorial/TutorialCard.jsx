import { ScrollView, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { Text } from '../../../components';
import { useTheme } from '../../../theme';
import { useStyles } from './styles';

/** `Illustration` returns SVG elements for a square of 300 units, in the theme's `colors`. */
export function TutorialCard({ title, body, Illustration }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.card}>
      <ScrollView bounces={false} contentContainerStyle={styles.cardContent}>
        <View aria-hidden style={styles.illustration}>
          <Svg viewBox="0 0 300 300" width="100%" height="100%" style={StyleSheet.absoluteFill}>
            <Circle cx={150} cy={150} r={132} fill={colors.primary} opacity={0.12} />
            <Circle cx={34} cy={52} r={7} fill={colors.priceTag} />
            <Circle cx={272} cy={256} r={5} fill={colors.primary} opacity={0.5} />
            <Illustration colors={colors} />
          </Svg>
        </View>
        <View style={styles.texts}>
          <Text role="heading" variant="headline" isCentered>
            {title}
          </Text>
          <Text color="onSurfaceVariant" isCentered>
            {body}
          </Text>
        </View>
      </ScrollView>
    </View>
  );
}
