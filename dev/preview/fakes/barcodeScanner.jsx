import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../src/components';
import { createFakePermission } from './permission';

// The first two are seeded products.
const SAMPLE_BARCODES = { Avocado: '2000000000015', Creamer: '050000463916', Unknown: '96385074' };

const styles = StyleSheet.create({
  samples: { flexDirection: 'row', justifyContent: 'center', gap: 8, padding: 4 },
});

/**
 * State: `cameraPermission`, and `scannedBarcode`, each update of which is one camera callback.
 * The view offers sample barcodes in place of a picture.
 */
export function createFakeBarcodeScanner(device) {
  function ScannerView({ onScan, style }) {
    const handleScan = useEffectEvent(onScan);
    useEffect(() => device.subscribe('scannedBarcode', (digits) => handleScan(digits)), []);
    return (
      <View testID="camera" style={style}>
        <View style={styles.samples}>
          {Object.entries(SAMPLE_BARCODES).map(([label, digits]) => (
            <Chip key={digits} label={label} onPress={() => onScan(digits)} />
          ))}
        </View>
      </View>
    );
  }

  return { ...createFakePermission(device, 'cameraPermission'), ScannerView };
}
