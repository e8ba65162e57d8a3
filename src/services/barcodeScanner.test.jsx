import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { barcodeScanner } from './barcodeScanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

function getCameraProps(scannerProps) {
  render(<barcodeScanner.ScannerView {...scannerProps} />);
  return CameraView.mock.lastCall[0];
}

test('scans only EAN-8, EAN-13 and UPC-A', () => {
  expect(getCameraProps().barcodeScannerSettings.barcodeTypes).toEqual(['ean8', 'ean13', 'upc_a']);
});

test('passes the digits of a scan to onScan', () => {
  const onScan = jest.fn();

  getCameraProps({ onScan }).onBarcodeScanned({ type: 'ean13', data: '050000463916' });

  expect(onScan).toHaveBeenCalledWith('050000463916');
});

test('reports a denied permission', async () => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ status: 'denied' });

  expect((await barcodeScanner.requestPermission()).status).toBe('denied');
});
