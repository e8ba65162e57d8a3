import { normalizeEan } from '@bilberry/domain';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { EmptyState, IconButton, Text } from '../../../components';
import { useServices } from '../../../services/useServices';
import { useIsScreenActive } from '../../../utils/hooks/useIsScreenActive';
import { useStyles } from './styles';

// The camera reports a code for as long as it is in view. It counts again after this long out of view.
const RESCAN_DELAY_MS = 3000;

/** Shows the camera while the screen is active, and calls `onBarcode(ean)` once per valid scan. */
export function Viewfinder({ hint, isPaused, onBarcode }) {
  const styles = useStyles();
  const { ScannerView } = useServices().barcodeScanner;
  const isScreenActive = useIsScreenActive();
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasError, setHasError] = useState(false);
  const lastScanTimesRef = useRef(new Map());

  function handleScan(digits) {
    const ean = normalizeEan(digits);
    if (!ean) return;
    const elapsedMs = Date.now() - (lastScanTimesRef.current.get(ean) ?? 0);
    lastScanTimesRef.current.set(ean, Date.now());
    if (elapsedMs >= RESCAN_DELAY_MS && !isPaused) onBarcode(ean);
  }

  if (hasError) {
    return (
      <EmptyState
        icon="videocam-off-outline"
        tone="warning"
        title="The camera didn't start"
        hint="Try again, or type the barcode in."
        action={{ label: 'Try again', onPress: () => setHasError(false) }}
      />
    );
  }

  return (
    <View style={styles.viewfinder}>
      {isScreenActive && (
        <ScannerView
          isTorchOn={isTorchOn}
          onScan={handleScan}
          onError={() => setHasError(true)}
          style={styles.camera}
        />
      )}
      <Text color="onBrand" isCentered style={styles.hint}>
        {hint}
      </Text>
      <View style={styles.frame}>
        <View style={styles.scanLine} />
      </View>
      <IconButton
        variant="onBrand"
        icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
        label={isTorchOn ? 'Turn the torch off' : 'Turn the torch on'}
        color={isTorchOn ? 'priceTag' : 'onBrand'}
        onPress={() => setIsTorchOn(!isTorchOn)}
        style={styles.torch}
      />
    </View>
  );
}
