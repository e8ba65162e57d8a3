import { useLoyaltyCard } from './useLoyaltyCard';

/** Loads the card at sign-in, so that it is cached before the shopper first opens it offline. */
export function LoyaltyEffects() {
  useLoyaltyCard();
  return null;
}
