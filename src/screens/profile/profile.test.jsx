import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  enterText,
  failWithNetworkError,
  getSwitchState,
  pressButton,
  renderApp,
} from '../../testing';

const SUGGESTIONS_LABEL = 'Use my purchases for suggestions';
const LISTS = [
  { id: 'list-1', name: 'Weekly shop', ownerId: 'user-1', memberCount: 3 },
  { id: 'list-2', name: 'Private', ownerId: 'user-1', memberCount: 1 },
  { id: 'list-3', name: 'Party', ownerId: 'user-2', memberCount: 2 },
];

function renderProfile(routes) {
  return renderApp({
    path: '/profile',
    routes: {
      'DELETE /me': null,
      'GET /loyalty/card': { cardNumber: '2990004817266', pointsBalance: 1240 },
      'GET /lists': { items: LISTS },
      ...routes,
    },
  });
}

async function openDeletion(routes) {
  const app = await renderProfile(routes);
  await pressButton('Delete my account');
  await screen.findByText('Your card and 1,240 points');
  return app;
}

function turnSuggestionsOff() {
  return act(async () => fireEvent(screen.getByLabelText(SUGGESTIONS_LABEL), 'valueChange', false));
}

test('shows a changed display name', async () => {
  await renderProfile();
  await pressButton('Change your name');

  await enterText('Your name', 'Niamh');
  await pressButton('Save');

  expect(await screen.findByText('Niamh')).toBeVisible();
});

test('saves the purchase suggestions switch', async () => {
  const { server } = await renderProfile();

  await turnSuggestionsOff();

  expect(server.getRequests('PATCH /me')[0].data).toEqual({ purchaseSuggestionsEnabled: false });
});

test('restores the purchase suggestions switch when saving fails', async () => {
  await renderProfile({ 'PATCH /me': failWithNetworkError() });

  await turnSuggestionsOff();

  await screen.findByRole('button', { name: 'Retry' });
  expect(getSwitchState(SUGGESTIONS_LABEL).isOn).toBe(true);
});

test('passes the export to the share sheet as a JSON file', async () => {
  const { device } = await renderProfile({ 'GET /me/export': { exportedAt: '2027-01-11T10:00Z' } });

  await pressButton(/Download my data/);

  expect(device.getCalls('shareJsonFile')).toEqual([
    {
      fileName: 'bilberry-data-2027-01-11.json',
      json: '{\n  "exportedAt": "2027-01-11T10:00Z"\n}',
    },
  ]);
});

test('the deletion dialog names the points and the shared lists that the user owns', async () => {
  await openDeletion();

  await pressButton('Delete account');

  expect(
    screen.getByText(
      'You will lose 1,240 points. “Weekly shop” will be deleted for everyone. This cannot be undone.',
    ),
  ).toBeVisible();
});

test('the deletion dialog omits a list that was handed over', async () => {
  const { server } = await openDeletion({ 'POST /lists/list-1/leave': null });
  server.setRoutes({ 'GET /lists': { items: LISTS.slice(1) } });

  await pressButton('Hand over Weekly shop');
  await pressButton('Hand over');
  await screen.findByText('“Weekly shop” has a new owner');
  await pressButton('Delete account');

  expect(screen.getByText('You will lose 1,240 points. This cannot be undone.')).toBeVisible();
});

test('erases the session token after the deletion', async () => {
  const { services } = await openDeletion();

  await pressButton('Delete account');
  await pressButton('Delete');

  await screen.findByText('Your account has been deleted');
  expect(await services.secureStorage.getItem('sessionToken')).toBeNull();
});

test('keeps the session when the deletion fails', async () => {
  const { services } = await openDeletion({ 'DELETE /me': failWithNetworkError() });

  await pressButton('Delete account');
  await pressButton('Delete');

  await screen.findByRole('button', { name: 'Retry' });
  expect(await services.secureStorage.getItem('sessionToken')).toBe('test-token');
});
