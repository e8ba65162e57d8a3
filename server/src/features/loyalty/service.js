import { appendCheckDigit, CARD_NUMBER_LENGTH, removeDigitSeparators } from '@bilberry/domain';
import { ApiError } from '../../errors/ApiError.js';
import { generateDigits } from '../../security/tokens.js';
import { hashCardNumber } from './digests.js';
import { findLoyaltyCardByNumber, insertLoyaltyCard } from './queries.js';

const MAX_COLLISION_COUNT = 20;

/** Creates the loyalty card of a new user, with a random number that was never in use. */
export async function issueLoyaltyCard({ db, config, clock }, userId) {
  const prefix = config.CARD_NUMBER_PREFIX;
  const randomDigitCount = CARD_NUMBER_LENGTH - prefix.length - 1;
  for (let collisionCount = 0; collisionCount < MAX_COLLISION_COUNT; collisionCount += 1) {
    const cardNumber = appendCheckDigit(prefix + generateDigits(randomDigitCount));
    const numberHash = hashCardNumber(config, cardNumber);
    if (await insertLoyaltyCard(db, { cardNumber, numberHash, userId, now: clock.now() })) return;
  }
  throw new Error(`CARD_NUMBER_PREFIX ${prefix} has too few unused card numbers`);
}

/** Returns the card with the scanned or typed `cardNumber`, or throws LOYALTY_CARD_NOT_FOUND. */
export async function getCardByNumber({ db }, cardNumber) {
  const card = await findLoyaltyCardByNumber(db, removeDigitSeparators(cardNumber));
  if (!card) throw new ApiError('LOYALTY_CARD_NOT_FOUND', { cardNumber });
  return card;
}
