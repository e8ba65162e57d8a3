export const CARD_NUMBER_LENGTH = 13;
export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 8;

const CARD_NUMBER_PATTERN = new RegExp(`^\\d{${CARD_NUMBER_LENGTH}}$`);
const PIN_PATTERN = new RegExp(`^\\d{${MIN_PIN_LENGTH},${MAX_PIN_LENGTH}}$`);

/** Returns a typed card number or redemption code without its spaces and hyphens. */
export function removeDigitSeparators(text) {
  return text.replace(/[\s-]/g, '');
}

/** Returns `digits` in groups of four, as they are printed on a card. */
export function groupDigits(digits) {
  return digits.replace(/(\d{4})(?=\d)/g, '$1 ');
}

/** Ignores the check digit, since imported cards may use another scheme. */
export function isValidCardNumber(text) {
  return CARD_NUMBER_PATTERN.test(removeDigitSeparators(text));
}

export function isValidPin(pin) {
  return PIN_PATTERN.test(pin);
}
