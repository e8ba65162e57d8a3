import { screen } from '@testing-library/react-native';
import {
  advanceTime,
  enterText,
  failWithNetworkError,
  failWithStatus,
  pressButton,
  renderApp,
  TEST_USER,
} from '../../../testing';

const ROUTES = {
  'POST /auth/codes': { challengeId: 'challenge-1' },
  'POST /auth/sessions': { token: 'new-token', user: TEST_USER },
};

async function submitEmail(email, routes) {
  const app = await renderApp({ path: '/sign-in', user: null, routes: { ...ROUTES, ...routes } });
  await enterText('Email', email);
  await pressButton('Send my code');
  return app;
}

async function submitCode(code, routes) {
  const app = await submitEmail('anna@example.com', routes);
  await enterText('8-digit code', code);
  return app;
}

test('shows an invalid email beside its field', async () => {
  await submitEmail('anna');

  expect(await screen.findByText('Enter an email address like you@example.com.')).toBeVisible();
});

test('submits a pasted code without its spaces and with its leading zeros', async () => {
  const { server } = await submitCode(' 0012 3456 ');

  expect(server.getRequests('POST /auth/sessions')[0].data.verificationCode).toBe('00123456');
});

test('stores the session token in secure storage', async () => {
  const { services } = await submitCode('12345678');

  expect(await services.secureStorage.getItem('sessionToken')).toBe('new-token');
});

test('asks a new user for a display name', async () => {
  const user = { ...TEST_USER, displayName: '' };

  await submitCode('12345678', {
    'POST /auth/sessions': { token: 'new-token', user },
    'GET /me': user,
  });

  expect(await screen.findByLabelText('Your name')).toBeVisible();
});

test("shows the server's message for a 4xx response", async () => {
  await submitCode('12345678', {
    'POST /auth/sessions': failWithStatus(400, { message: 'That code is not right.' }),
  });

  expect(await screen.findByText('That code is not right.')).toBeVisible();
});

test('repeats the request from the retry banner after a network error', async () => {
  const { server } = await submitEmail('anna@example.com', {
    'POST /auth/codes': failWithNetworkError(),
  });
  server.setRoutes(ROUTES);

  await pressButton('Retry');

  expect(await screen.findByText('Check your email')).toBeVisible();
});

test('enables resending after 30 seconds', async () => {
  await submitEmail('anna@example.com');
  expect(await screen.findByRole('button', { name: 'Send a new code in 30 s' })).toBeDisabled();

  await advanceTime(30_000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});
