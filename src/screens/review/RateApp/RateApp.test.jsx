import { screen } from '@testing-library/react-native';
import { enterText, failWithNetworkError, pressButton, renderApp } from '../../../testing';

const ROUTES = { 'POST /reviews': ({ data }) => data };

function renderForm(routes = ROUTES) {
  return renderApp({ path: '/rate', user: null, routes });
}

test('asks for stars before it sends a review', async () => {
  const { server } = await renderForm();

  await pressButton('Send review');

  expect(screen.getByText('Choose a number of stars first.')).toBeVisible();
  expect(server.getRequests('POST /reviews')).toEqual([]);
});

test('offers the app store after a review with one star', async () => {
  const { device } = await renderForm();
  await pressButton('1 star', 'radio');
  await pressButton('Send review');
  await screen.findByText('Thank you!');

  await pressButton(/Review us on the App Store/, 'link');

  expect(device.getCalls('openReviewPage')).toHaveLength(1);
});

test('repeats the id of the review on a retry', async () => {
  const { server } = await renderForm({ 'POST /reviews': failWithNetworkError() });
  await pressButton('4 stars', 'radio');
  await pressButton('Send review');

  await pressButton('Retry');

  const [firstId, secondId] = server.getRequests('POST /reviews').map(({ data }) => data.id);
  expect(firstId).toHaveLength(36);
  expect(secondId).toBe(firstId);
});

test('keeps a comment that the user chooses not to discard', async () => {
  await renderForm();
  await enterText('Comment (optional)', 'Handy lists');

  await pressButton('Back');
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Handy lists')).toBeVisible();
});
