import { screen } from '@testing-library/react-native';
import { pressButton, renderApp, TEST_USER } from '../../testing';

const FIRST_LAUNCH = { user: null, isFirstLaunch: true };

test('does not open by itself on the second launch', async () => {
  const { restartApp } = await renderApp(FIRST_LAUNCH);
  await pressButton('Skip');

  await restartApp();

  expect(screen.queryByText('Skip')).toBeNull();
});

test('closes with Done on the fifth card', async () => {
  await renderApp(FIRST_LAUNCH);
  for (let pressCount = 0; pressCount < 4; pressCount += 1) await pressButton('Next');

  await pressButton('Done');

  expect(screen.getByText('Welcome')).toBeVisible();
});

test('returns to the deep link of the first launch', async () => {
  await renderApp({ ...FIRST_LAUNCH, path: '/offers' });

  await pressButton('Skip');

  expect(screen.getByRole('heading', { name: 'Offers' })).toBeVisible();
});

test('does not open for a user with tutorialDone', async () => {
  await renderApp({ isFirstLaunch: true, user: { ...TEST_USER, tutorialDone: true } });

  expect(screen.queryByText('Skip')).toBeNull();
});

test('sets tutorialDone for a user who has seen it on this phone', async () => {
  const { server } = await renderApp({ user: { ...TEST_USER, tutorialDone: false } });

  expect(server.getRequests('PATCH /me')).toMatchObject([{ data: { tutorialDone: true } }]);
});
