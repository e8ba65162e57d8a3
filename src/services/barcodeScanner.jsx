import { Camera, CameraView } from 'expo-camera';

const SCANNER_SETTINGS = { barcodeTypes: ['ean8', 'ean13', 'upc_a'] };

/** Calls `onScan(digits)` repeatedly while a barcode is in view, and `onError` if it cannot start. */
function ScannerView({ isTorchOn, onScan, onError, style }) {
  return (
    <CameraView
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onError}
      style={style}
    />
  );
}

export const barcodeScanner = {
  getPermission: Camera.getCameraPermissionsAsync,
  requestPermission: Camera.requestCameraPermissionsAsync,
  ScannerView,
};
