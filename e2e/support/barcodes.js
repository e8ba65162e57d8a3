import zxing from '@zxing/library';
import sharp from 'sharp';

/** Returns the text of the barcode or QR code in a screenshot of `locator`, decoded by ZXing. */
export async function decodeBarcode(locator) {
  const { data, info } = await sharp(await locator.screenshot())
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const source = new zxing.RGBLuminanceSource(new Uint8ClampedArray(data), info.width, info.height);
  const bitmap = new zxing.BinaryBitmap(new zxing.HybridBinarizer(source));
  const isSquare = Math.abs(info.width - info.height) <= 2;
  const reader = isSquare ? new zxing.QRCodeReader() : new zxing.Code128Reader();
  return reader.decode(bitmap).getText();
}
