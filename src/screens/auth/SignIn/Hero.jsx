import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandGradient, Logo, Text } from '../../../components';
import { useStyles } from './styles';

const WINDOW_HEIGHT_RATIO = 0.38;

export function Hero() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <BrandGradient
      style={[styles.hero, { minHeight: height * WINDOW_HEIGHT_RATIO, paddingTop: insets.top }]}
    >
      <View style={[styles.circle, styles.topCircle]} />
      <View style={[styles.circle, styles.bottomCircle]} />
      <Logo size={76} />
      <Text variant="display" color="onBrand" maxFontSizeMultiplier={1.3}>
        Bilberry
      </Text>
      <Text color="onBrand" isCentered>
        Your shop, from list to checkout
      </Text>
    </BrandGradient>
  );
}
