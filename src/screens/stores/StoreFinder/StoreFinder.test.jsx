import { screen } from '@testing-library/react-native';
import { advanceTime, enterText, pressButton, renderApp, updateDevice } from '../../../testing';
import { RIVERSIDE } from '../testing';

const HILLSIDE = { ...RIVERSIDE, id: 'store-2', name: 'Bilberry Hillside', lat: 53.3 };

function renderFinder(device, items = [HILLSIDE, RIVERSIDE]) {
  return renderApp({
    path: '/stores',
    user: null,
    device: { locationPermission: 'granted', ...device },
    routes: { 'GET /stores': { items } },
  });
}

async function searchCity(text) {
  await enterText('Search a town or city', text);
  await advanceTime(250);
}

test('sorts the stores by the distance computed on the phone', async () => {
  await renderFinder();

  const distances = await screen.findAllByText(/^[\d.]+ k?m$/);

  expect(distances.map((element) => element.props.children)).toEqual(['450 m', '5.7 km']);
});

test('sends the position rounded to three decimals', async () => {
  const { server } = await renderFinder();

  expect(server.getRequests('GET /stores')[0].params).toEqual({ lat: '53.351', lng: '-6.260' });
});

test('explains the permission before the system prompt', async () => {
  const { device } = await renderFinder({ locationPermission: 'undetermined' });

  expect(await screen.findByText('Find stores near you')).toBeVisible();
  expect(device.state.locationPermission).toBe('undetermined');
});

test('links to the settings after a denial', async () => {
  const { device } = await renderFinder({ locationPermission: 'denied' });

  await pressButton('Open settings');

  expect(device.getCalls('openSettings')).toHaveLength(1);
});

test('locates again on request after the location was unavailable', async () => {
  const { device } = await renderFinder({ locationFailure: 'unavailable' });
  await screen.findByText("We can't find your location");
  device.update({ locationFailure: null });

  await pressButton('Try again');

  expect(await screen.findByText('450 m')).toBeVisible();
});

test('suggests a search when locating takes 6 seconds', async () => {
  await renderFinder({ locationFailure: 'slow' });

  await advanceTime(6000);

  expect(screen.getByText('Still looking for your location')).toBeVisible();
});

test('shows the stores when a slow fix arrives', async () => {
  const { device } = await renderFinder({ locationFailure: 'slow' });
  await advanceTime(6000);

  await updateDevice(device, { position: { lat: 53.301, lng: -6.2592 } });

  expect(await screen.findByText('110 m')).toBeVisible();
});

test('says when no store is in range', async () => {
  await renderFinder({}, []);

  expect(await screen.findByText('No stores within 50 km')).toBeVisible();
});

test('says when a city has no stores', async () => {
  await renderFinder({ locationPermission: 'denied' }, []);

  await searchCity(' Atlantis ');

  expect(await screen.findByText('No stores in “Atlantis”')).toBeVisible();
});

test('shows the last results after a restart, before any fix or response', async () => {
  const { restartApp } = await renderFinder();

  await restartApp({ isOnline: false, locationFailure: 'slow' });

  expect(screen.getByText('450 m')).toBeVisible();
});

test('recomputes the distances of the last results after moving offline', async () => {
  const { restartApp } = await renderFinder();

  await restartApp({ isOnline: false, position: { lat: 53.301, lng: -6.2592 } });

  expect(await screen.findByText('110 m')).toBeVisible();
});

test('discards the last position when the permission is revoked', async () => {
  const { restartApp } = await renderFinder();

  await restartApp({ locationPermission: 'denied' });

  expect(await screen.findByText('Search for your store')).toBeVisible();
});

test('opens a store from its marker before the detail request completes', async () => {
  await renderFinder();
  await pressButton('Map', 'tab');

  await pressButton('Bilberry Hillside');
  await pressButton('Open Bilberry Hillside');

  expect(await screen.findByRole('heading', { name: 'Bilberry Hillside' })).toBeVisible();
});
