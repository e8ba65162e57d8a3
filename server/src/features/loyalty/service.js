import { appendCheckDigit } from '@bilberry/domain';
import { generateDigits } from '../../security/tokens.js';
import { insertLoyaltyCard } from './queries.js';

const MAX_COLLISION_COUNT = 20;

/** Creates the loyalty card of a new user, with an unused random 13-digit number. */
export async function issueLoyaltyCard({ db, config, clock }, userId) {
  const prefix = config.CARD_NUMBER_PREFIX;
  for (let collisionCount = 0; collisionCount < MAX_COLLISION_COUNT; collisionCount += 1) {
    const cardNumber = appendCheckDigit(prefix + generateDigits(12 - prefix.length));
    if (await insertLoyaltyCard(db, { cardNumber, userId, now: clock.now() })) return;
  }
  throw new Error(`CARD_NUMBER_PREFIX ${prefix} has too few unused card numbers`);
}
