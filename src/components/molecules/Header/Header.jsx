import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandGradient } from '../../atoms/BrandGradient/BrandGradient';
import { Text } from '../../atoms/Text/Text';
import { useStyles } from './styles';

const TEXT_PROPS = { color: 'onBrand', numberOfLines: 1, maxFontSizeMultiplier: 1.3 };

/** The gradient bar under the status bar. `children` are the buttons at its end. */
export function Header({ title, subtitle, leading, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <BrandGradient style={{ paddingTop: insets.top }}>
      <View style={styles.row}>
        {leading}
        <View style={styles.titles}>
          <Text role="heading" variant="title" {...TEXT_PROPS}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="caption" {...TEXT_PROPS}>
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.actions}>{children}</View>
      </View>
    </BrandGradient>
  );
}
