export const barcodeScanner = {};
