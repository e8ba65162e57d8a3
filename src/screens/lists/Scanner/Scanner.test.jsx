import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  failWithStatus,
  pressButton,
  updateDevice,
} from '../../../testing';
import { getRowTexts, renderList, SYNC_ROUTE } from '../testing/fakeLists';

const PRODUCT = { id: 'product-1', ean: '0050000463916', name: 'Coffee creamer' };
const failWithUnknownProduct = failWithStatus(404, { code: 'PRODUCT_NOT_FOUND' });

async function openScanner(cameraPermission = 'granted') {
  const app = await renderList([], {
    device: { cameraPermission },
    routes: {
      'GET /products': ({ params }) =>
        params.ean === PRODUCT.ean ? PRODUCT : failWithUnknownProduct(),
    },
  });
  await pressButton('Scan a barcode');

  async function scanBarcode(scannedBarcode) {
    await updateDevice(app.device, { scannedBarcode });
    await advanceTime(500);
  }
  return { ...app, scanBarcode };
}

test('adds quantity 1 for five callbacks of one scan', async () => {
  const { scanBarcode } = await openScanner();

  for (let index = 0; index < 5; index += 1) await scanBarcode(PRODUCT.ean);
  await pressButton('Done');

  expect(screen.getByLabelText('Edit Coffee creamer, quantity 1')).toBeVisible();
});

test('counts a later scan of the UPC-A form as the same product', async () => {
  const { scanBarcode } = await openScanner();
  await scanBarcode('0050000463916');
  await advanceTime(3000);

  await scanBarcode('050000463916');
  await pressButton('Done');

  expect(screen.getByLabelText('Edit Coffee creamer, quantity 2')).toBeVisible();
});

test('ignores a scan with an invalid check digit', async () => {
  const { scanBarcode, server } = await openScanner();

  await scanBarcode('0050000463917');

  expect(server.getRequests('GET /products')).toEqual([]);
});

test('offers free text for an unknown code', async () => {
  const { scanBarcode } = await openScanner();
  await scanBarcode('96385074');

  await enterText('Item name', 'Matches');
  await pressButton('Add as free text');
  await pressButton('Done');

  expect(getRowTexts()).toEqual(['Matches']);
});

test('sends a code that was scanned offline on reconnect', async () => {
  const { scanBarcode, device, server } = await openScanner();
  await updateDevice(device, { isOnline: false });
  await scanBarcode(PRODUCT.ean);

  await updateDevice(device, { isOnline: true });

  expect(server.getRequests(SYNC_ROUTE).flatMap(({ data }) => data.changes)).toMatchObject([
    { ean: '0050000463916', productId: null },
  ]);
});

test('accepts a typed barcode without camera permission', async () => {
  await openScanner('denied');
  await pressButton('Type it in');

  await enterText('Barcode number', '0 50000 46391 6');
  await pressButton('Add to list');

  expect(await screen.findByText('Coffee creamer')).toBeVisible();
});

test('links to the settings when camera permission is denied', async () => {
  const { device } = await openScanner('denied');

  await pressButton('Open settings');

  expect(device.getCalls('openSettings')).toHaveLength(1);
});

test('unmounts the camera in the background', async () => {
  const { device } = await openScanner();
  expect(screen.getByTestId('camera')).toBeOnTheScreen();

  await updateDevice(device, { isForeground: false });

  expect(screen.queryByTestId('camera')).toBeNull();
});
