import { View } from 'react-native';
import { useStyles } from './styles';

/** `fraction` is clamped to the range 0 to 1. `isOnBrand` suits the brand colour as background. */
export function ProgressBar({ label, fraction, isOnBrand }) {
  const styles = useStyles();
  const percent = Math.floor(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, isOnBrand && styles.trackOnBrand]}
    >
      <View style={[styles.fill, isOnBrand && styles.fillOnBrand, { width: `${percent}%` }]} />
    </View>
  );
}
