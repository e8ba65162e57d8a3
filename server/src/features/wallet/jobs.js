import { subHours } from 'date-fns/subHours';
import { findWalletCardByMethod } from './cardQueries.js';
import { deletePayTokensExpiredBefore } from './payTokenQueries.js';

// The phone reads a payment's outcome through its token, also after the token has expired.
const PAY_TOKEN_RETENTION_HOURS = 24;

export async function detachPaymentMethod({ db, paymentGateway }, { providerMethodId }) {
  const isSavedAgain = Boolean(await findWalletCardByMethod(db, providerMethodId));
  if (!isSavedAgain) await paymentGateway.detachPaymentMethod(providerMethodId);
}

export function purgePayTokens({ db, clock }) {
  return deletePayTokensExpiredBefore(db, subHours(clock.now(), PAY_TOKEN_RETENTION_HOURS));
}
