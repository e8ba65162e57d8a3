import { fireEvent, screen } from '@testing-library/react-native';
import { failWithNetworkError, pressButton, renderApp, updateDevice } from '../../../testing';

const SESSION_ROUTE = 'POST /orders/session';
const SECOND_SESSION = { [SESSION_ROUTE]: { url: 'https://shop.example/?token=2' } };

async function openShop({
  path = '/shop',
  session = { url: 'https://shop.example/?token=1' },
} = {}) {
  return renderApp({ path, routes: { [SESSION_ROUTE]: session } });
}

test('shows a loading state until the page has loaded', async () => {
  await openShop();
  expect(screen.getByText('Opening the shop…')).toBeVisible();

  fireEvent(screen.getByLabelText('Online shop'), 'load');

  expect(screen.queryByText('Opening the shop…')).toBeNull();
});

test('opens the order of a notification link', async () => {
  const { server } = await openShop({ path: '/shop?orderId=A%231' });

  expect(server.getRequests(SESSION_ROUTE)).toMatchObject([{ data: { orderId: 'A#1' } }]);
});

test('opens the shop from the retry banner after a network error', async () => {
  const { server } = await openShop({ session: failWithNetworkError() });
  server.setRoutes(SECOND_SESSION);

  await pressButton('Retry');

  expect(await screen.findByLabelText('Online shop')).toBeVisible();
});

test('retries a failed page with a new token', async () => {
  const { server, device } = await openShop();
  await updateDevice(device, { hasWebViewFailed: true });
  server.setRoutes(SECOND_SESSION);

  await pressButton('Try again');

  expect(await screen.findByLabelText('Online shop')).toHaveProp(
    'src',
    'https://shop.example/?token=2',
  );
});

test('keeps the page when the app returns to the foreground', async () => {
  const { server, device } = await openShop();

  await updateDevice(device, { isForeground: false });
  await updateDevice(device, { isForeground: true });

  expect(server.getRequests(SESSION_ROUTE)).toHaveLength(1);
});

test.each([
  [true, 1],
  [false, 0],
])('with canGoBack %s, the back button goes back %i pages', async (canGoBack, expectedCount) => {
  const { device } = await openShop();
  await updateDevice(device, { canWebViewGoBack: canGoBack });

  await updateDevice(device, { isBackPressed: true });

  expect(device.getCalls('goBackInWebView')).toHaveLength(expectedCount);
});

test('opens a link to another origin outside the app', async () => {
  const { device } = await openShop();

  await updateDevice(device, { webViewExternalUrl: 'https://help.example/' });

  expect(device.getCalls('openUrl')).toEqual(['https://help.example/']);
});
