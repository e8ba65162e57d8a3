import { fireEvent, screen } from '@testing-library/react-native';
import { failWithStatus, pressButton, renderApp } from '../../../testing';
import { LOYALTY_ROUTES, PURCHASE } from '../../loyalty/testing';

const DECEMBER_PURCHASE = { ...PURCHASE, id: 'purchase-0', storeDate: '2026-12-31' };

const ROUTES = {
  ...LOYALTY_ROUTES,
  'GET /purchases': { items: [PURCHASE] },
  'GET /purchases/summary': {
    amount: '62.80',
    discount: '3.10',
    months: [
      { month: '2026-12', amount: '20.00', discount: '3.10' },
      { month: '2027-01', amount: '42.80', discount: '0.00' },
    ],
  },
};

function openStatement(routes) {
  return renderApp({ path: '/statement', routes: { ...ROUTES, ...routes } });
}

test('shows one heading per month', async () => {
  const items = [{ ...PURCHASE, id: 'purchase-2' }, PURCHASE, DECEMBER_PURCHASE];
  await openStatement({ 'GET /purchases': { items } });

  const headings = await screen.findAllByRole('heading', { name: /20\d\d$/ });

  expect(headings.map(({ props }) => props.children)).toEqual(['January 2027', 'December 2026']);
});

test('loads the next page at the end of the list', async () => {
  await openStatement({
    'GET /purchases': ({ params }) =>
      params.cursor ? { items: [DECEMBER_PURCHASE] } : { items: [PURCHASE], nextCursor: 'next' },
  });

  fireEvent(await screen.findByText('January 2027'), 'endReached');

  expect(await screen.findByText('December 2026')).toBeVisible();
});

test('advises waiting after a server error', async () => {
  await openStatement({ 'GET /purchases': failWithStatus(500) });

  expect(await screen.findByText('Wait a moment, then tap Retry.')).toBeVisible();
});

test('describes the chart to screen readers', async () => {
  await openStatement();

  const label = 'Spending by month. December 2026: €20.00. January 2027: €42.80';
  expect(await screen.findByLabelText(label)).toBeVisible();
});

test('replaces the chart with its figures on request', async () => {
  await openStatement();

  await pressButton('Show the figures');

  expect(screen.getByText('€20.00 · saved €3.10')).toBeVisible();
});

test('shows the points that remain after a refund', async () => {
  const items = [{ ...PURCHASE, refundedAmount: '10.50', refundedPoints: 10 }];

  await openStatement({ 'GET /purchases': { items } });

  expect(await screen.findByText('+32 points')).toBeVisible();
});
