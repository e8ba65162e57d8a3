import { groupDigits } from '@bilberry/domain';
import JsBarcode from 'jsbarcode';
import { useMemo, useState } from 'react';
import { PixelRatio, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Text } from '../../../components';
import { useTheme } from '../../../theme';
import { useStyles } from './styles';

const QUIET_ZONE = '0'.repeat(10);
const BAR_HEIGHT = 120;
// A wider barcode, as on a tablet, exceeds the beam of a handheld scanner.
const MAX_MODULE_WIDTH = 3;

/** Returns the Code 128 modules of `digits` as a string, in which 1 is a bar and 0 is a space. */
function encodeModules(digits) {
  const barcode = {};
  JsBarcode(barcode, digits, { format: 'CODE128' });
  return `${QUIET_ZONE}${barcode.encodings[0].data}${QUIET_ZONE}`;
}

function buildBarPath(modules) {
  return [...modules.matchAll(/1+/g)]
    .map((bar) => `M${bar.index} 0h${bar[0].length}v1H${bar.index}z`)
    .join('');
}

/** Returns a module width of whole device pixels, which keeps the edges of the bars sharp. */
function computeModuleWidth(availableWidth, moduleCount) {
  const moduleWidth = Math.min(availableWidth / moduleCount, MAX_MODULE_WIDTH);
  return Math.floor(moduleWidth * PixelRatio.get()) / PixelRatio.get();
}

/** A black-on-white Code 128 barcode above its `digits`. `label` is read by screen readers. */
export function Barcode({ digits, label }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [availableWidth, setAvailableWidth] = useState(0);
  const modules = useMemo(() => encodeModules(digits), [digits]);

  return (
    <View accessibilityIgnoresInvertColors style={styles.panel}>
      <View
        accessible
        role="img"
        aria-label={label}
        onLayout={(event) => setAvailableWidth(event.nativeEvent.layout.width)}
        style={styles.bars}
      >
        <Svg
          width={computeModuleWidth(availableWidth, modules.length) * modules.length || '100%'}
          height={BAR_HEIGHT}
          viewBox={`0 0 ${modules.length} 1`}
          preserveAspectRatio="none"
        >
          <Path d={buildBarPath(modules)} fill={colors.barcode} />
        </Svg>
      </View>
      <Text selectable isCentered variant="title" color="barcode" style={styles.digits}>
        {groupDigits(digits)}
      </Text>
    </View>
  );
}
