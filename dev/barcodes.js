import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const WASM_PATH = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');

// Without `wasmBinary`, the library downloads its module from a CDN.
prepareZXingModule({ overrides: { wasmBinary: readFileSync(WASM_PATH) } });

/** Returns the text of the Code 128 or QR code in the PNG or JPEG `imageBuffer`, if it has one. */
export async function decodeBarcodeImage(imageBuffer) {
  const [barcode] = await readBarcodes(imageBuffer, { formats: ['Code128', 'QRCode'] });
  return barcode?.text;
}
