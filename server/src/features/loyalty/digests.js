import { hashWithSecret } from '../../security/tokens.js';

export function hashCardNumber(config, cardNumber) {
  return hashWithSecret(config.SECRET_KEY, `cardNumber:${cardNumber}`);
}

export function hashPin(config, { cardNumber, pin }) {
  return hashWithSecret(config.SECRET_KEY, `cardPin:${cardNumber}:${pin}`);
}
