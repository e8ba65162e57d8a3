import { decodeBarcodeImage } from '@bilberry/dev/barcodes.js';

/** Returns the text of the barcode or QR code in a screenshot of `locator`, decoded by ZXing. */
export async function decodeBarcode(locator) {
  const text = await decodeBarcodeImage(await locator.screenshot());
  if (!text) throw new Error(`The screenshot of ${locator} has no readable barcode.`);
  return text;
}
