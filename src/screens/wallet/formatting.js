export function formatCardName({ brand, last4 }) {
  return `${brand} ending ${last4}`;
}

/** Returns, for example, "Expires 03/31" or "Expired 12/26". */
export function formatCardExpiry({ expMonth, expYear, isExpired }) {
  const monthAndYear = `${String(expMonth).padStart(2, '0')}/${String(expYear).slice(-2)}`;
  return `${isExpired ? 'Expired' : 'Expires'} ${monthAndYear}`;
}
