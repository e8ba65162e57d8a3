export function createFakeBarcodeScanner() {
  return {};
}
