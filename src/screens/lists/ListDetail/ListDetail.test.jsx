import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  failWithStatus,
  hangRequest,
  pressButton,
  updateDevice,
} from '../../../testing';
import { ItemImage } from '../ItemImage';
import {
  buildItem,
  buildListRoutes,
  getRowTexts,
  renderList,
  SYNC_ROUTE,
} from '../testing/fakeLists';

// Every render of a row renders its image, so the calls count the row renders.
jest.mock('../ItemImage', () => ({ ItemImage: jest.fn(() => null) }));

const ITEMS = [buildItem('Milk'), buildItem('Tea')];
const LONG_LIST = Array.from({ length: 300 }, (_, index) =>
  buildItem(`Item ${index}`, { imageUrl: `image-${index}` }),
);

async function submitText(text) {
  await enterText('Add an item', text);
  await act(async () => fireEvent(screen.getByLabelText('Add an item'), 'submitEditing'));
}

test('raises the quantity of an item that is added again', async () => {
  await renderList(ITEMS);

  await submitText('milk');

  expect(screen.getByLabelText('Edit Milk, quantity 2')).toBeVisible();
});

test('does not confirm an addition to a full list', async () => {
  await renderList(LONG_LIST);

  await submitText('Jam');

  expect(screen.queryByText('Jam added')).toBeNull();
});

test('shows an editable list after a cold start while requests hang', async () => {
  const { server, restartApp } = await renderList(ITEMS);
  server.setRoutes({ 'GET /lists': hangRequest, [SYNC_ROUTE]: hangRequest });
  await restartApp();

  await submitText('Jam');

  expect(getRowTexts()).toEqual(['Milk', 'Tea', 'Jam']);
});

test('moves a ticked row only after a pause', async () => {
  await renderList(ITEMS);

  await pressButton('Milk', 'checkbox');
  expect(getRowTexts()).toEqual(['Milk', 'Tea']);

  await advanceTime(1200);
  expect(getRowTexts()).toEqual(['Tea', 'Milk']);
});

test("keeps the rows in position during a touch when another member's change arrives", async () => {
  const { server } = await renderList(ITEMS);
  fireEvent(screen.getByLabelText('Tea'), 'touchStart');
  const changes = [buildItem('Milk', { done: true })];
  await server.http.request({ method: 'POST', url: '/lists/list-1/sync', data: { changes } });

  await advanceTime(5000);

  expect(screen.getByLabelText('Milk')).toBeChecked();
  expect(getRowTexts()).toEqual(['Milk', 'Tea']);
});

test('renders only the rows that change when one of 300 items is ticked', async () => {
  await renderList(LONG_LIST);
  const mountedUrls = ItemImage.mock.calls.map(([{ url }]) => url);
  ItemImage.mockClear();

  await pressButton('Item 5', 'checkbox');
  await advanceTime(1200);

  const renderedUrls = ItemImage.mock.calls.map(([{ url }]) => url);
  expect([...new Set(renderedUrls)].filter((url) => mountedUrls.includes(url))).toEqual([
    'image-5',
  ]);
});

test('renders no row for an unchanged poll', async () => {
  const { server } = await renderList(LONG_LIST);
  const requestCount = server.getRequests(SYNC_ROUTE).length;
  ItemImage.mockClear();

  await advanceTime(5000);

  expect(server.getRequests(SYNC_ROUTE)).toHaveLength(requestCount + 1);
  expect(ItemImage).not.toHaveBeenCalled();
});

test('does not poll in the background', async () => {
  const { server, device } = await renderList(ITEMS);
  await updateDevice(device, { isForeground: false });
  const requestCount = server.getRequests(SYNC_ROUTE).length;

  await advanceTime(10_000);

  expect(server.getRequests(SYNC_ROUTE)).toHaveLength(requestCount);
});

test('explains a removal as soon as its socket event arrives', async () => {
  const { server, emitSocketEvent } = await renderList(ITEMS);
  server.setRoutes({ [SYNC_ROUTE]: failWithStatus(404, { code: 'LIST_NOT_FOUND' }) });

  await emitSocketEvent('list:changed', { listId: 'list-1' });

  expect(screen.getByText('This list is no longer available')).toBeVisible();
});

test('names the member who changed an item', async () => {
  await renderList([
    buildItem('Milk', { updatedBy: 'user-2', updatedAt: '2027-01-11T09:00:00.000Z' }),
  ]);

  expect(screen.getByText('Changed by Marco')).toBeVisible();
});

test('shows why an addition to a full list was rejected', async () => {
  const { server } = await renderList(LONG_LIST);
  const fullList = buildListRoutes(LONG_LIST)[SYNC_ROUTE]({ data: { changes: [] } });
  server.setRoutes({
    [SYNC_ROUTE]: ({ data }) => ({
      ...fullList,
      rejectedChanges: data.changes.map(({ id }) => ({ id, errorCode: 'LIST_FULL' })),
    }),
  });

  await submitText('Jam');

  expect(screen.getByText('This list is full. Remove an item to add this one.')).toBeVisible();
});

test('saves the quantity and note from the editor', async () => {
  const { server } = await renderList(ITEMS);
  await pressButton('Edit Milk, quantity 1');
  await pressButton('Increase quantity');
  await enterText('Note', 'Oat');

  await pressButton('Save');

  expect(server.getRequests(SYNC_ROUTE).at(-1).data.changes).toMatchObject([
    { id: 'Milk', qty: 2, note: 'Oat' },
  ]);
});

test('clears only the done items', async () => {
  await renderList([...ITEMS, buildItem('Jam', { done: true })]);

  await pressButton('Clear done items');

  expect(getRowTexts()).toEqual(['Milk', 'Tea']);
});

test('warns when an offline change cannot be stored', async () => {
  const { device, services } = await renderList(ITEMS);
  await updateDevice(device, { isOnline: false });
  const { setItem } = services.storage;
  services.storage.setItem = (key, value) =>
    key.includes('pendingLists') ? Promise.reject(new Error('Disk full')) : setItem(key, value);

  await submitText('Jam');

  expect(screen.getByText(/This phone couldn't save your changes/)).toBeVisible();
});
