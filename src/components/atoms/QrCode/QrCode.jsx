import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useStyles } from './styles';

// The quiet zone is 4 modules, and the smallest QR version, with the largest modules, has 21.
const QUIET_ZONE_RATIO = 4 / 21;

/** A black-on-white QR code. `size` is its width without the quiet zone. */
export function QrCode({ value, label, size = 180 }) {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      accessibilityIgnoresInvertColors
      style={[styles.container, { padding: Math.ceil(size * QUIET_ZONE_RATIO) }]}
    >
      <QRCode value={value} size={size} />
    </View>
  );
}
