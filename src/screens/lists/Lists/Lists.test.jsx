import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  failWithStatus,
  pressButton,
  renderApp,
  updateDevice,
} from '../../../testing';
import { buildItem, buildListRoutes, renderList } from '../testing/fakeLists';

const INVITE = {
  code: 'ABCD2345',
  url: 'https://api.bilberry.example/invites/ABCD2345',
  expiresAt: '2027-01-18T10:00:00.000Z',
};

async function createListOffline() {
  const app = await renderApp({ path: '/lists', routes: { 'GET /lists': { items: [] } } });
  await pressButton('Create your first list');
  await updateDevice(app.device, { isOnline: false });
  await enterText('List name', 'Party');
  await pressButton('Create list');
  await app.restartApp();
  return app;
}

async function startSignOutWithPendingChange() {
  const app = await createListOffline();
  await app.restartApp({ initialUrl: 'bilberry://profile' });
  await pressButton('Sign out');
  return app;
}

async function openOptions(routes) {
  const app = await renderList([], { routes });
  await pressButton('Members and options');
  return app;
}

async function submitInviteCode(joinHandler) {
  const routes = {
    ...buildListRoutes([buildItem('Milk')]),
    'POST /invites/ABCD2345/join': joinHandler,
  };
  await renderApp({ path: '/invites', routes });
  await enterText('Invite code', 'abcd 2345');
  await pressButton('Join list');
}

test('shows a list that was created offline after a restart', async () => {
  await createListOffline();

  expect(screen.getByLabelText('Party, No items yet, waiting to sync')).toBeVisible();
});

test('stores only the most recently changed lists that fit in storage', async () => {
  const items = [buildItem('Milk', { note: 'x'.repeat(500_000) })];
  const list = { items, members: [], version: 1, serverTime: '2027-01-11T10:00:00Z' };
  const olderList = { ...list, id: 'list-1', name: 'Older', updatedAt: '2027-01-01T00:00:00Z' };
  const newerList = { ...list, id: 'list-2', name: 'Newer', updatedAt: '2027-01-02T00:00:00Z' };
  const routes = {
    'GET /lists': { items: [olderList, newerList] },
    'POST /lists/list-1/sync': olderList,
    'POST /lists/list-2/sync': newerList,
  };
  const { restartApp } = await renderApp({ path: '/lists', routes });
  await screen.findByText('Older');

  await restartApp({ isOnline: false });

  expect(screen.getByText(/^(Older|Newer)$/)).toHaveTextContent('Newer');
});

test('warns about pending changes before a sign-out', async () => {
  await startSignOutWithPendingChange();

  expect(screen.getByText(/You will lose 1 list change /)).toBeVisible();
});

test('erases pending changes at sign-out', async () => {
  const { services } = await startSignOutWithPendingChange();

  await pressButton('Sign out');

  expect(await services.storage.getItem('bilberry:pendingLists:v1')).toBe('{}');
});

test('opens the list after joining with a typed code', async () => {
  await submitInviteCode({ id: 'list-1', name: 'Weekly shop' });

  expect(await screen.findByRole('checkbox', { name: 'Milk' })).toBeVisible();
});

test("shows the server's message for an unknown code", async () => {
  await submitInviteCode(failWithStatus(404, { message: 'That invite has expired.' }));

  expect(await screen.findByText('That invite has expired.')).toBeVisible();
});

test('passes the invite link to the share sheet', async () => {
  const { device } = await openOptions({ 'POST /lists/list-1/invites': INVITE });
  await pressButton(/Invite someone/);

  await pressButton('Send invite link');

  expect(device.getCalls('shareText')).toEqual([
    'Join my shopping list “Weekly shop” on Bilberry: https://api.bilberry.example/invites/ABCD2345',
  ]);
});

test('keeps the typed name when a rename fails offline', async () => {
  const { device } = await openOptions();
  await updateDevice(device, { isOnline: false });
  await pressButton('Rename');
  await enterText('List name', 'Party');

  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.getByLabelText('List name')).toHaveDisplayValue('Party');
});

test('removes a member after a confirmation', async () => {
  const route = 'DELETE /lists/list-1/members/user-2';
  const { server } = await openOptions({ [route]: null });
  await pressButton('Remove Marco');

  await pressButton('Remove');

  expect(server.getRequests(route)).toHaveLength(1);
});

test('names the next owner before the owner leaves', async () => {
  await openOptions();

  await pressButton('Leave list');

  expect(screen.getByText(/Marco will become its owner/)).toBeVisible();
});

test('returns to the lists after deleting one', async () => {
  const { server } = await openOptions({ 'DELETE /lists/list-1': null });
  server.setRoutes({ 'GET /lists': { items: [] } });
  await pressButton('Delete list');

  await pressButton('Delete');
  await advanceTime(0);

  expect(screen.getByText('No lists yet')).toBeVisible();
});
