export const MAX_WALLET_CARD_COUNT = 10;

/** A card is valid through the last day of its expiry month, in UTC. `expMonth` is 1 to 12. */
export function isCardExpired({ expMonth, expYear }, now) {
  return now.getTime() >= Date.UTC(expYear, expMonth, 1);
}

/** Returns the newest unexpired one of `cards`, which are oldest first, or else the newest. */
export function chooseDefaultCard(cards, now) {
  return cards.filter((card) => !isCardExpired(card, now)).at(-1) ?? cards.at(-1);
}
