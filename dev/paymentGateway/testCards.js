/**
 * The cards on the hosted page. `status` is the outcome of a charge. With `timesOut` the charge
 * request is never answered, and without a `status` it is not recorded either.
 */
export const TEST_CARDS = {
  approved: { brand: 'Visa', last4: '4242', description: 'Approves', status: 'approved' },
  loyaltyLinked: {
    brand: 'Bilberry Card',
    last4: '4444',
    description: "Approves; the chain's loyalty-linked card",
    status: 'approved',
    isLoyaltyLinked: true,
  },
  declined: { brand: 'Mastercard', last4: '0002', description: 'Declines', status: 'declined' },
  timeoutAfterCharge: {
    brand: 'Visa',
    last4: '0119',
    description: 'Times out after charging; ends as approved',
    status: 'approved',
    timesOut: true,
  },
  timeoutBeforeCharge: {
    brand: 'Mastercard',
    last4: '0127',
    description: 'Times out without charging; ends as cancelled',
    timesOut: true,
  },
};

/** Submits the hosted page at `url` with `{ testCard?, expiry? }` and returns the provider token. */
export async function submitCardForm(url, form) {
  const body = new URLSearchParams(form);
  const response = await fetch(url, { method: 'POST', body, redirect: 'manual' });
  return new URL(response.headers.get('location')).searchParams.get('providerToken');
}
